import { useAnnouncement } from '../../components/screen_reader';
import { PAUSE_DURATION_SECONDS } from '../../state/hooks/use_reading_pause';

const START_MESSAGE = `Stay with this note for ${PAUSE_DURATION_SECONDS} seconds.`;
const END_MESSAGE = 'You can continue now.';

/** The start is announced at the first tick, so that it queues behind the note's own text. */
export function usePauseAnnouncements(remainingSeconds) {
    const message = remainingSeconds > 0 ? START_MESSAGE : END_MESSAGE;
    useAnnouncement(remainingSeconds < PAUSE_DURATION_SECONDS ? message : null);
}
