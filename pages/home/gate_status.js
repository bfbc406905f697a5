import Button from '../../components/button';
import { formatSelection } from '../../domain/formatters';
import { useGateNavigation } from '../../navigation/use_gate_navigation';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { selectLockingProblem } from '../../state/selectors';
import GateCountdown from './gate_countdown';
import LockingProblem from './locking_problem';
import SkyStatus from './sky_status';

const LOCKED_CARDS = {
    morning: {
        phase: 'dawn',
        message: 'Your morning note is waiting',
        buttonLabel: 'Open your envelope',
        buttonVariant: 'surface',
    },
    night: {
        phase: 'night',
        message: 'Tonight’s question is waiting',
        buttonLabel: 'Write tonight’s note',
        buttonVariant: 'filled',
    },
};

/** A locked cycle always leads to its gate, whatever else is wrong. */
export default function GateStatus({ selectionFlow }) {
    const lockedCycle = useAppStore((state) => state.gate.lockedCycle);
    const nextCycle = useAppStore((state) => state.gate.nextCycle);
    const selection = useAppStore((state) => state.gate.selection);
    const problem = useAppStore(selectLockingProblem);
    const { openCurrentGate } = useGateNavigation();
    const { formatTime } = useDateFormatters();
    const selectionLabel = selection ? formatSelection(selection) : 'Your apps';

    if (lockedCycle) {
        const { phase, message, buttonLabel, buttonVariant } = LOCKED_CARDS[lockedCycle.kind];
        return (
            <>
                <SkyStatus
                    phase={phase}
                    iconName="lock-outline"
                    overline={selectionLabel}
                    title="Locked"
                    message={message}
                    button={
                        <Button
                            variant={buttonVariant}
                            label={buttonLabel}
                            onPress={openCurrentGate}
                        />
                    }
                />
                {problem && (
                    <LockingProblem problem={problem} selectionFlow={selectionFlow} isLocked />
                )}
            </>
        );
    }
    if (problem) {
        return <LockingProblem problem={problem} selectionFlow={selectionFlow} isLocked={false} />;
    }
    // A no-break space keeps "9:30 PM" on one line.
    const lockTime = formatTime(new Date(nextCycle.lockAt)).replace(' ', '\u00A0');
    return (
        <SkyStatus
            phase={nextCycle.kind === 'night' ? 'day' : 'night'}
            iconName="lock-open-variant-outline"
            overline={selectionLabel}
            title={`Open until ${lockTime}`}
            message={<GateCountdown cycle={nextCycle} />}
        />
    );
}
