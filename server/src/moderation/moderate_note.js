import { find as findLinks } from 'linkifyjs';
import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';

const profanityMatcher = new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
});

const CHECKS = [
    {
        decision: 'hold',
        reason: 'self_harm',
        isMatch: (text) => /\b(kill myself|suicid|end my life|want to die)/i.test(text),
    },
    { decision: 'reject', reason: 'email', isMatch: (text) => findLinks(text, 'email').length > 0 },
    { decision: 'reject', reason: 'link', isMatch: (text) => findLinks(text, 'url').length > 0 },
    { decision: 'reject', reason: 'handle', isMatch: (text) => /@\w/.test(text) },
    { decision: 'reject', reason: 'phone', isMatch: (text) => /(\d[ -]?){9}/.test(text) },
    {
        decision: 'reject',
        reason: 'name',
        isMatch: (text) => /\bmy (friend|sister|brother) \p{Lu}\p{Ll}/u.test(text),
    },
    { decision: 'reject', reason: 'hurtful', isMatch: (text) => profanityMatcher.hasMatch(text) },
    { decision: 'hold', reason: 'second_person', isMatch: (text) => /\byou\b/i.test(text) },
];

export function moderateNote(text) {
    const check = CHECKS.find(({ isMatch }) => isMatch(text));
    return { decision: check?.decision ?? 'approve', reason: check?.reason ?? null };
}
