import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LockedHistory from '../../components/notes/locked_history';
import PrivateView from '../../components/notes/private_view';
import { usePendingAction } from '../../components/use_pending_action';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { selectIsHistoryLocked, selectIsLocked } from '../../state/selectors';
import { useAppTheme } from '../../theme/app_theme';
import { useIsCompact } from '../../theme/layout';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import HistoryCell from './history_cell';
import HistoryFooter from './history_footer';
import NoteCard from './note_card';
import { usePagedHistory } from './use_paged_history';

const NO_NOTES = [];
const CELL_PADDING = SPACING.md / 2;

/** Anchoring would scroll the header away when a filter changes the first visible card. */
const NO_SCROLL_ANCHORING = { disabled: true };
/**
 * FlashList can recycle a tall card as soon as a shorter neighbour is 60% of this distance above
 * the viewport. At the default of 250, the tall card is still visible then.
 */
const DRAW_DISTANCE = 650;

// These are module-level functions, because FlashList re-renders every card when they change.
function renderNote({ item }) {
    return (
        <PrivateView style={styles.cell}>
            <NoteCard note={item} />
        </PrivateView>
    );
}

function getNoteKey(note) {
    return note.id;
}

/** The notes that match `filter`, under a `header` that scrolls with them. */
export default function HistoryList({ filter, isSearching, header }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isCompact = useIsCompact();
    const { refreshFromServer, showToast } = useActions();
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);
    const isGateLocked = useAppStore(selectIsLocked);
    const history = usePagedHistory(filter);
    const listRef = useRef(null);
    const canLoadMore = history.hasMore && history.status === 'ready' && !isHistoryLocked;

    const [isRefreshing, startRefresh] = usePendingAction(async () => {
        if (!(await refreshFromServer())) {
            showToast('info', 'Can’t reach Dawnpost right now');
        }
    });

    // New search results, and a status card that has changed, are at the top.
    useEffect(() => {
        listRef.current.scrollToTop({ animated: false });
    }, [isSearching, filter.query, isGateLocked]);

    return (
        <FlashList
            ref={listRef}
            masonry
            numColumns={isCompact ? 1 : 2}
            data={isHistoryLocked ? NO_NOTES : history.notes}
            renderItem={renderNote}
            keyExtractor={getNoteKey}
            CellRendererComponent={HistoryCell}
            drawDistance={DRAW_DISTANCE}
            onEndReached={canLoadMore ? history.loadMore : null}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            onScrollBeginDrag={Keyboard.dismiss}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            ListFooterComponent={
                isHistoryLocked ? (
                    <LockedHistory
                        buttonVariant="secondary"
                        style={isCompact && styles.compactLock}
                    />
                ) : (
                    <HistoryFooter history={history} filter={filter} />
                )
            }
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    onRefresh={startRefresh}
                    tintColor={colors.accent}
                    colors={[colors.accent]}
                    progressBackgroundColor={colors.surface}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SCREEN_MARGIN - CELL_PADDING },
    header: {
        gap: SPACING.lg,
        paddingHorizontal: CELL_PADDING,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.lg - CELL_PADDING,
    },
    compactLock: { paddingTop: 0 },
    cell: { padding: CELL_PADDING },
});
