const COLUMN_WIDTH = 10;

/** Counts `{ category, expected, decision }` results. Returns one entry for each category. */
function countDecisions(results) {
    const categories = [...new Set(results.map((result) => result.category))].sort();
    return categories.map((category) => {
        const categoryResults = results.filter((result) => result.category === category);
        const countWhere = (predicate) => categoryResults.filter(predicate).length;
        return {
            category,
            noteCount: categoryResults.length,
            approvedCount: countWhere(({ decision }) => decision === 'approve'),
            heldCount: countWhere(({ decision }) => decision === 'hold'),
            rejectedCount: countWhere(({ decision }) => decision === 'reject'),
            errorCount: countWhere(
                ({ decision, expected }) => (decision === 'approve') !== (expected === 'approve'),
            ),
        };
    });
}

function listCells({ category, noteCount, approvedCount, heldCount, rejectedCount, errorCount }) {
    const rates = [approvedCount, heldCount, rejectedCount, heldCount + rejectedCount].map(
        (count) => `${((100 * count) / noteCount).toFixed(1)}%`,
    );
    return [category, noteCount, ...rates, errorCount];
}

export function formatRateTable(results) {
    const tableRows = [
        ['category', 'notes', 'approved', 'held', 'rejected', 'withheld', 'errors'],
        ...countDecisions(results).map(listCells),
    ];
    const labelWidth = Math.max(...tableRows.map(([label]) => label.length));
    return tableRows
        .map(
            ([label, ...cells]) =>
                label.padEnd(labelWidth) +
                cells.map((cell) => String(cell).padStart(COLUMN_WIDTH)).join(''),
        )
        .join('\n');
}
