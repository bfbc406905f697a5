import { StyleSheet } from 'react-native';

import Card from '../../components/card';
import FeatureRow from '../../components/feature_row';
import { useAppStore } from '../../state/hooks/app_context';
import { selectReachedCount } from '../../state/selectors';
import { SPACING } from '../../theme/spacing';

function describeReach(reachedCount, hasSharedNote) {
    if (reachedCount > 0) {
        return 'Strangers who reacted to your notes';
    }
    return hasSharedNote ? 'Strangers’ reactions will count here' : 'Share a note to reach someone';
}

export default function ReachCard() {
    const reachedCount = useAppStore(selectReachedCount);
    const hasSharedNote = useAppStore((state) => state.profile.hasSharedNote);

    return (
        <Card style={styles.card}>
            <FeatureRow
                iconName="heart-outline"
                title={`Reached this week: ${reachedCount}`}
                description={describeReach(reachedCount, hasSharedNote)}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: SPACING.md },
});
