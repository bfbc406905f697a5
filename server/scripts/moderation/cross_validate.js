import { moderateNote } from '../../src/moderation/moderate_note.js';
import { parseNote } from '../../src/moderation/parse_note.js';
import { fitModels } from './fit_models.js';

const MIN_GROUP_SIMILARITY = 0.5;
// Words in more of the notes than this ("the", the prefix) say nothing about a shared template.
const MAX_DISTINCTIVE_WORD_SHARE = 0.03;
const MIN_COMMON_WORD_NOTE_COUNT = 10;

function listDistinctiveWords(rows) {
    const wordSets = rows.map((row) => new Set(parseNote(row.text).canonicalText.match(/[a-z]+/g)));
    const noteCounts = new Map();
    for (const word of wordSets.flatMap((words) => [...words])) {
        noteCounts.set(word, (noteCounts.get(word) ?? 0) + 1);
    }
    const noteCountLimit = Math.max(
        MIN_COMMON_WORD_NOTE_COUNT,
        rows.length * MAX_DISTINCTIVE_WORD_SHARE,
    );
    return wordSets.map((words) =>
        [...words].filter((word) => noteCounts.get(word) < noteCountLimit),
    );
}

function computeJaccardSimilarity(firstWords, secondWords) {
    const sharedCount = firstWords.filter((word) => secondWords.includes(word)).length;
    return sharedCount / Math.max(1, firstWords.length + secondWords.length - sharedCount);
}

/** Returns a fold index for each row. Near-duplicates, such as one template's rows, share a fold. */
export function assignFolds(rows, foldCount) {
    const wordLists = listDistinctiveWords(rows);
    let groupIds = rows.map((_, index) => index);
    for (let index = 0; index < rows.length; index += 1) {
        for (let earlierIndex = 0; earlierIndex < index; earlierIndex += 1) {
            const [groupId, earlierGroupId] = [groupIds[index], groupIds[earlierIndex]];
            if (
                groupId !== earlierGroupId &&
                computeJaccardSimilarity(wordLists[index], wordLists[earlierIndex]) >=
                    MIN_GROUP_SIMILARITY
            ) {
                groupIds = groupIds.map((id) => (id === groupId ? earlierGroupId : id));
            }
        }
    }
    return groupIds.map((groupId) => groupId % foldCount);
}

/** Moderates each row with classifiers that were fitted on the other folds only. */
export function crossValidate(rows, { foldCount, vectorsByStem }) {
    const foldIndexes = assignFolds(rows, foldCount);
    return [...new Set(foldIndexes)].flatMap((foldIndex) => {
        const models = fitModels(
            rows.filter((_, index) => foldIndexes[index] !== foldIndex),
            vectorsByStem,
        );
        return rows
            .filter((_, index) => foldIndexes[index] === foldIndex)
            .map((row) => ({ ...row, ...moderateNote(row.text, { models }) }));
    });
}
