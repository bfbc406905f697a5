import Notice from '../../components/notice';
import { getDayIndex } from '../../domain/calendar_date';
import { findFirstMovedGate } from '../../domain/time_change';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { selectToday } from '../../state/selectors';

/** Says when the pending change of `schedule` starts. Without one it renders nothing. */
export default function TimeChangeNotice({ schedule }) {
    const { formatLongDate, formatTime, formatTimeOfDay } = useDateFormatters();
    const today = useAppStore(selectToday);
    const movedGate = findFirstMovedGate(schedule);

    if (!movedGate) {
        return null;
    }
    const { date } = movedGate.cycle;
    const dayOffset = getDayIndex(date) - getDayIndex(today);
    const dayText = ['today', 'tomorrow'][dayOffset] ?? `on ${formatLongDate(date)}`;
    const { morningTime, nightTime } = schedule.times;

    return (
        <Notice
            iconName="clock-outline"
            title={`Your change starts ${dayText} at ${formatTime(movedGate.lockAt)}`}
            message={`Until then, gates stay at ${formatTimeOfDay(morningTime)} and ${formatTimeOfDay(nightTime)}.`}
        />
    );
}
