import { StyleSheet, View } from 'react-native';

import { formatSelection } from '../../domain/formatters';
import { useIsShortScreen } from '../../theme/layout';
import { RADII, SPACING } from '../../theme/spacing';
import {
    getPermissionProblem,
    getPickerNotice,
    PERMISSION_EXPLANATIONS,
} from './app_selection_messages';
import AppText from '../app_text';
import AppTileGrid from './app_tile_grid';
import Button from '../button';
import Card from '../card';
import Notice from '../notice';
import { useAnnouncement } from '../screen_reader';

function getSummary({ isComplete, selection, permission, permissionKind }) {
    if (isComplete) {
        return { title: `${formatSelection(selection)} chosen`, message: null };
    }
    return {
        title: 'No apps chosen yet',
        message:
            permission === 'granted'
                ? 'Start with the ones you open without thinking.'
                : PERMISSION_EXPLANATIONS[permissionKind],
    };
}

/**
 * The state of a `flow` from `useAppSelectionFlow`. Until the flow is complete, the screen also
 * shows an AppSelectionButton.
 */
export default function AppSelectionCard({ flow }) {
    const isShortScreen = useIsShortScreen();
    const problem = getPermissionProblem(flow);
    const { title, message } = problem ?? getSummary(flow);
    const pickerNotice = getPickerNotice(flow);
    useAnnouncement(problem?.title);

    return (
        <>
            {pickerNotice && <Notice {...pickerNotice} />}
            <Card style={[styles.card, isShortScreen && styles.shortCard]}>
                <AppTileGrid hasPadlocks={flow.isComplete} warningIconName={problem?.iconName} />
                <View accessible style={styles.texts}>
                    <AppText variant="heading" align="center">
                        {title}
                    </AppText>
                    {message && (
                        <AppText variant="detail" color="textMuted" align="center">
                            {message}
                        </AppText>
                    )}
                </View>
                {flow.isComplete && (
                    <Button
                        variant="text"
                        label="Change apps"
                        isLoading={flow.isBusy}
                        onPress={flow.startFlow}
                        style={styles.changeButton}
                    />
                )}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.panel },
    shortCard: { paddingVertical: SPACING.md },
    texts: { alignSelf: 'stretch', gap: SPACING.xs },
    changeButton: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
