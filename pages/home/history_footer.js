import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import { usePendingAction } from '../../components/use_pending_action';
import { useAppTheme } from '../../theme/app_theme';
import { SPACING } from '../../theme/spacing';
import EmptyHistory from './empty_history';

/** The failed, loading or empty state under the cards. `history` is from `usePagedHistory`. */
export default function HistoryFooter({ history, filter }) {
    const { colors } = useAppTheme();
    const { notes, hasMore, status, loadMore } = history;
    const [isRetrying, retryLoad] = usePendingAction(loadMore);

    if (status === 'failed') {
        return (
            <EmptyState
                iconName="alert-circle-outline"
                tone="warning"
                title={notes.length > 0 ? 'Older notes didn’t load' : 'Your notes didn’t load'}
                message="We couldn’t read your phone’s storage. Nothing has been deleted."
            >
                <Button
                    variant="secondary"
                    label="Reload notes"
                    isLoading={isRetrying}
                    onPress={retryLoad}
                />
            </EmptyState>
        );
    }
    if (status === 'loading' || hasMore) {
        return (
            <ActivityIndicator
                accessible
                aria-label="Loading notes"
                color={colors.accent}
                style={styles.spinner}
            />
        );
    }
    return notes.length === 0 && <EmptyHistory filter={filter} />;
}

const styles = StyleSheet.create({
    spinner: { paddingVertical: SPACING.xxxl },
});
