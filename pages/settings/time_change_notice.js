import Notice from '../../components/notice';
import { getDayIndex } from '../../domain/calendar_date';
import { findFirstMovedGate } from '../../domain/time_change';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { selectToday } from '../../state/selectors';

/** By cycle kind, then by the number of days after today. */
const RELATIVE_DAY_TEXTS = {
    morning: ['this morning', 'tomorrow morning'],
    night: ['tonight', 'tomorrow night'],
};

/** Says when the pending change of `schedule` starts. Without one it renders nothing. */
export default function TimeChangeNotice({ schedule }) {
    const { formatLongDate, formatTime, formatTimeOfDay } = useDateFormatters();
    const today = useAppStore(selectToday);
    const movedGate = findFirstMovedGate(schedule);

    if (!movedGate) {
        return null;
    }
    const { date, kind } = movedGate.cycle;
    const dayOffset = getDayIndex(date) - getDayIndex(today);
    const dayText = RELATIVE_DAY_TEXTS[kind][dayOffset] ?? `on ${formatLongDate(date)}`;
    const { morningTime, nightTime } = schedule.times;
    const oldTimesText = `${formatTimeOfDay(morningTime)} and ${formatTimeOfDay(nightTime)}`;

    return (
        <Notice
            iconName="clock-outline"
            title={`New times start ${dayText}`}
            message={`That gate is at ${formatTime(movedGate.lockAt)}. The ones before it stay at ${oldTimesText}.`}
        />
    );
}
