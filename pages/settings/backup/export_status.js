import { ActivityIndicator } from 'react-native';

import Button from '../../../components/button';
import EmptyState from '../../../components/empty_state';
import { usePendingAction } from '../../../components/use_pending_action';
import { useAppTheme } from '../../../theme/app_theme';
import PrivateNotesNotice from './private_notes_notice';

/** The failed, loading or empty state of a `preparation` from `prepareExport`. */
export default function ExportStatus({ preparation, onRetry }) {
    const { colors } = useAppTheme();
    const [isRetrying, startRetry] = usePendingAction(onRetry);
    const { result, privateCount } = preparation;

    if (result === 'failed') {
        return (
            <EmptyState
                iconName="alert-circle-outline"
                tone="danger"
                title="Couldn’t read your notes"
                message="Nothing has been changed. If it happens again, restart your phone."
            >
                <Button label="Try again" isLoading={isRetrying} onPress={startRetry} />
            </EmptyState>
        );
    }
    if (result !== 'success') {
        return (
            <ActivityIndicator accessible aria-label="Counting your notes" color={colors.accent} />
        );
    }
    return (
        <>
            <EmptyState
                title="Nothing to export yet"
                message="Once you’ve read or shared a note, you can save a copy here."
            />
            {privateCount > 0 && <PrivateNotesNotice privateCount={privateCount} />}
        </>
    );
}
