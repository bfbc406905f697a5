import BottomSheet from '../overlays/bottom_sheet';
import FlagForm from './flag_form';
import Notice from '../notice';

function getMessage({ isBundled, offersReplacement }) {
    if (isBundled) {
        const outcome = offersReplacement ? 'You’ll get a different one now.' : 'We’ll hide it.';
        return `${outcome} It came with the app, so there’s no writer to report.`;
    }
    const outcome = offersReplacement ? 'You’ll get a different one now' : 'We’ll hide it';
    return `${outcome}, and you’ll never hear from this writer again.`;
}

/** `onSubmit` receives the reason. `offersReplacement` is true at the gate, which needs a note. */
export default function FlagSheet({
    isVisible,
    isBundled = false,
    isOffline = false,
    isSending = false,
    offersReplacement = false,
    onSubmit,
    onClose,
}) {
    return (
        <BottomSheet
            isVisible={isVisible}
            title="What’s wrong with this note?"
            message={getMessage({ isBundled, offersReplacement })}
            isBusy={isSending}
            onClose={onClose}
        >
            {isOffline && !isBundled && (
                <Notice
                    iconName="cloud-off-outline"
                    message="You’re offline. Your report will be sent when you’re back online."
                />
            )}
            <FlagForm
                submitLabel={isBundled ? 'Hide this note' : 'Report and block'}
                isSending={isSending}
                onSubmit={onSubmit}
                onCancel={onClose}
            />
        </BottomSheet>
    );
}
