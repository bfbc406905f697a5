import { StyleSheet, View } from 'react-native';

import { getHelpline } from '../../domain/helplines';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { useAppTheme } from '../../theme/app_theme';
import { useIsShortScreen } from '../../theme/layout';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';
import AppText from '../app_text';
import BottomSheet from '../overlays/bottom_sheet';
import Button from '../button';
import Card from '../card';
import FeatureRow from '../feature_row';
import Touchable from '../touchable';

// More starters would push the helpline's button out of view.
const SHORT_SCREEN_STARTER_COUNT = 3;
const GATE_WORDING = {
    title: 'Some nights are hard',
    message: 'Your note can be very small. Pick a beginning and finish it in your own words.',
};
const HELD_NOTE_WORDING = {
    title: 'You don’t have to carry this alone',
    message:
        'It sounds as if things may be heavy right now. You’ve done nothing wrong by saying so.',
};

/** Offers the helpline of the phone's region, below the night gate's optional `starters`. */
export default function HelplineSheet({ isVisible, starters, onChooseStarter, onClose }) {
    const { colors } = useAppTheme();
    const { openUrl } = useActions();
    const regionCode = useAppStore((state) => state.localeSettings.regionCode);
    const { name, phoneNumber, url } = getHelpline(regionCode);
    const maxStarterCount = useIsShortScreen() ? SHORT_SCREEN_STARTER_COUNT : Infinity;

    return (
        <BottomSheet
            isVisible={isVisible}
            {...(starters ? GATE_WORDING : HELD_NOTE_WORDING)}
            onClose={onClose}
        >
            {starters && (
                <View style={styles.starters}>
                    {starters.slice(0, maxStarterCount).map((starter) => (
                        <Touchable
                            key={starter}
                            onPress={() => onChooseStarter(starter)}
                            style={[styles.starter, { backgroundColor: colors.surfaceMuted }]}
                        >
                            <AppText variant="card">{starter}…</AppText>
                        </Touchable>
                    ))}
                </View>
            )}
            <Card style={styles.helpline}>
                <FeatureRow
                    iconName="hand-heart-outline"
                    title="Want to talk to someone?"
                    description={
                        phoneNumber
                            ? `${name} will listen, without judgement.`
                            : `${name} lists people near you who will listen.`
                    }
                />
                <Button
                    label={phoneNumber ? `Call ${phoneNumber}` : 'Find a helpline'}
                    iconName={phoneNumber ? 'phone-outline' : 'open-in-new'}
                    onPress={() => openUrl(url)}
                />
                <AppText variant="caption" color="textMuted" align="center">
                    If you’re in danger now, call your emergency number. Calls are never locked.
                </AppText>
            </Card>
            <Button variant="muted" label="Close" onPress={onClose} style={styles.close} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    starters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    starter: {
        maxWidth: '100%',
        minHeight: MIN_TARGET_SIZE,
        justifyContent: 'center',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: MIN_TARGET_SIZE / 2,
    },
    helpline: { gap: SPACING.md },
    close: { marginTop: -SPACING.sm },
});
