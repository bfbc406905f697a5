import { INITIAL_GATE } from '../domain/gate_cycle';
import { INITIAL_REACH } from '../domain/reach';

export const EMPTY_DRAFT = {
    body: '',
    /** `{ cycleId, note }` from Submit until the note and its outbox entry are stored. */
    submission: null,
};

const INITIAL_PROFILE = {
    /** Where an unfinished setup resumes: 'welcome', 'apps', 'times' or 'place'. */
    setupStep: 'welcome',
    place: { mode: 'none', city: null, country: null },
    appearance: 'system',
    visibility: 'private',
    areRemindersEnabled: true,
    isHistoryLockEnabled: false,
    hasAcceptedSharingRules: false,
    hasSharedNote: false,
    /** A shared note was held for self-harm, and the user has not dismissed the offer yet. */
    isSupportOffered: false,
    /** A stored value moved to a backup key, and the user has not dismissed the notice yet. */
    hasDamagedData: false,
    bundledNoteHistory: { readIds: [], flaggedIds: [] },
};

/** The part of the state that "Delete all my data" resets. */
export const INITIAL_USER_STATE = {
    gate: INITIAL_GATE,
    profile: INITIAL_PROFILE,
    outbox: [],
    reach: INITIAL_REACH,
    draft: EMPTY_DRAFT,
    isDraftLoaded: true,
    /** `{ cycleId, note, replacementCount }` */
    morningGate: null,
    /** The loaded notes of both kinds, newest first. */
    notes: [],
    /** The partitions that are not in `notes`, newest first. Null until they are listed. */
    unloadedMonths: [],
    /** 'loading', 'ready' or 'failed' */
    historyStatus: 'ready',
    isHistoryAuthenticated: false,
    sync: { failureCount: 0, retryAtMonotonicMs: null },
};

export const INITIAL_STATE = {
    ...INITIAL_USER_STATE,
    isDraftLoaded: false,
    unloadedMonths: null,
    historyStatus: 'loading',
    /** 'loading', 'ready' or 'failed' */
    launchStatus: 'loading',
    wasDamageFoundAtLaunch: false,
    /** When the plain gate was passed while storage was unreadable. */
    plainGatePassedAt: null,
    /** The start of the current minute, in epoch milliseconds. */
    currentMinuteMs: null,
    /** `{ languageTag, regionCode, uses24HourClock }` */
    localeSettings: null,
    isAppActive: true,
    isConnected: true,
    blocker: {
        permission: 'notDetermined',
        isShieldActive: false,
        /** The last failed operation: 'status', 'apply', 'schedule', 'remove' or null. */
        failure: null,
    },
    notificationPermission: 'notDetermined',
    /** Identifies the reminders given to the notifier, so that they are not scheduled again. */
    reminderSignature: null,
    /** Increases whenever the navigator has to show the current gate, or Home. */
    gateRequestCount: 0,
    isSubmittingNote: false,
    hasUnsavedChanges: false,
    /** `{ id, kind: 'success' | 'info' | 'error', message }` */
    toast: null,
};
