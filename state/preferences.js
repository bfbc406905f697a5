import { updateProfile } from './persistence';

/** @param {'welcome' | 'apps' | 'times' | 'place'} setupStep */
export function setSetupStep(context, setupStep) {
    return updateProfile(context, { setupStep });
}

/** @param {{ mode: 'city' | 'country' | 'none', city: ?string, country: ?string }} place */
export function setPlace(context, place) {
    return updateProfile(context, { place });
}

/** @param {'light' | 'dark' | 'system'} appearance */
export function setAppearance(context, appearance) {
    return updateProfile(context, { appearance });
}

/** @param {'private' | 'shared'} visibility */
export function setVisibility(context, visibility) {
    return updateProfile(context, { visibility });
}

export function acceptSharingRules(context) {
    return updateProfile(context, { hasAcceptedSharingRules: true });
}

export function dismissSupportOffer(context) {
    return updateProfile(context, { isSupportOffered: false });
}

export function dismissDamagedDataNotice(context) {
    return updateProfile(context, { hasDamagedData: false });
}
