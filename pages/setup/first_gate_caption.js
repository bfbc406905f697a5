import AppText from '../../components/app_text';
import { getFirstGate } from '../../domain/first_gate';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';

export default function FirstGateCaption({ times }) {
    const { formatTime } = useDateFormatters();
    const currentMinuteMs = useAppStore((state) => state.currentMinuteMs);
    const { dayText, lockAt } = getFirstGate(times, new Date(currentMinuteMs));

    return (
        <AppText variant="detail" color="textMuted" align="center">
            Your first gate is {dayText} at {formatTime(lockAt)}.
        </AppText>
    );
}
