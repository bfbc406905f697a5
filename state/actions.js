// The actions that screens can call. The controller binds their first parameter, `context`.
export { exportNotes, importNotes, prepareExport } from './backup';
export { deleteAllData } from './data_deletion';
export { editDraft } from './draft';
export { openAppSettings, openUrl } from './external_links';
export {
    chooseApps,
    completeSetup,
    requestBlockerPermission,
    saveGateTimes,
} from './gate_settings';
export { loadAllHistory, loadHistoryPage } from './history';
export { setHistoryLockEnabled, unlockHistory } from './history_lock';
export { launchApp, refreshFromServer } from './launch';
export { subscribeToDevice } from './lifecycle';
export { prepareMorningGate, recordMorningNoteAsRead } from './morning_gate';
export { announceSubmittedNote, submitNightNote } from './night_gate';
export { deleteNote, flagNote, reactToNote, toggleFavourite } from './note_actions';
export { refreshNoteStats } from './note_stats';
export { retryUnsavedChanges } from './persistence';
export { passPlainGate } from './plain_gate';
export {
    acceptSharingRules,
    dismissDamagedDataNotice,
    dismissSupportOffer,
    setAppearance,
    setPlace,
    setSetupStep,
    setVisibility,
} from './preferences';
export { setRemindersEnabled } from './reminders';
export { passGate as passMorningGate, reconcileShield } from './shield';
export {
    loadOffer,
    manageSubscription,
    purchaseSubscription,
    refreshEntitlement,
    restorePurchases,
} from './subscription';
export { dismissToast, showToast } from './toasts';
