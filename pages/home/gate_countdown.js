import { formatCountdown } from '../../domain/formatters';
import { useAppStore } from '../../state/hooks/app_context';

const GATE_NAMES = { morning: 'Morning gate', night: 'Night gate' };

/** A component of its own, so that a new minute re-renders only this text. */
export default function GateCountdown({ cycle }) {
    const currentMinuteMs = useAppStore((state) => state.currentMinuteMs);
    const remainingMs = Date.parse(cycle.lockAt) - currentMinuteMs;

    return `${GATE_NAMES[cycle.kind]} in ${formatCountdown(remainingMs)}`;
}
