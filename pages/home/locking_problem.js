import { StyleSheet, View } from 'react-native';

import { getPickerNotice } from '../../components/editors/app_selection_messages';
import AppText from '../../components/app_text';
import Button from '../../components/button';
import Notice from '../../components/notice';
import { useAppStore } from '../../state/hooks/app_context';
import { selectSubscriptionStatus } from '../../state/selectors';
import { useThemedStyles } from '../../theme/app_theme';
import { RADII, SPACING } from '../../theme/spacing';
import CardOverline from './card_overline';
import { getProblemContent } from './problem_content';
import SkyStatus from './sky_status';
import { useProblemAction } from './use_problem_action';

/** While `isLocked` it is only a Notice, because the gate's button is the screen's main action. */
export default function LockingProblem({ problem, isLocked, selectionFlow }) {
    const styles = useThemedStyles(createStyles);
    const failure = useAppStore((state) => state.blocker.failure);
    const isSubscribedNow = useAppStore(selectSubscriptionStatus) === 'active';
    const { onAction, isBusy } = useProblemAction(problem, selectionFlow);
    const { overline = 'Not locking', ...content } = getProblemContent(problem, {
        isLocked,
        isSubscribedNow,
        failure,
        selectionFlow,
    });

    if (isLocked) {
        return <Notice kind="warning" {...content} onAction={onAction} />;
    }

    // Nothing has gone wrong for a new user, so this card is not styled as a warning.
    if (problem === 'notSubscribed') {
        const button = <Button variant="surface" label={content.actionLabel} onPress={onAction} />;
        return <SkyStatus phase="dawn" overline={overline} {...content} button={button} />;
    }

    // The result 'locked' is out of date once the gate has been passed.
    const isPickerResultCurrent =
        problem === 'selection' && selectionFlow.pickerResult !== 'locked';
    const pickerNotice = isPickerResultCurrent && getPickerNotice(selectionFlow);

    return (
        <>
            <View style={styles.card}>
                <View accessible style={styles.texts}>
                    <CardOverline iconName={content.iconName} label={overline} />
                    <AppText variant="heading">{content.title}</AppText>
                    <AppText>{content.message}</AppText>
                </View>
                <Button label={content.actionLabel} isLoading={isBusy} onPress={onAction} />
            </View>
            {pickerNotice && <Notice {...pickerNotice} />}
        </>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        card: {
            gap: SPACING.lg,
            padding: SPACING.xl,
            borderRadius: RADII.panel,
            backgroundColor: colors.warningTint,
        },
        texts: { gap: SPACING.sm },
    });
}
