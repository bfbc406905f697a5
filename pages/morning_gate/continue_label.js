export function formatContinueLabel(remainingSeconds) {
    return remainingSeconds > 0 ? `Continue in ${remainingSeconds}` : 'Continue';
}
