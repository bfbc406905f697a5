import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppControllerContext = createContext(null);

/** `selector` must return a primitive or a stored object; see state/initial_state.js. */
export function useAppStore(selector) {
    return useStore(useContext(AppControllerContext).store, selector);
}

/** The functions of state/actions.js. The object and its functions are stable. */
export function useActions() {
    return useContext(AppControllerContext).actions;
}

/** For what has no state: haptics, appInfo, locale, TimePicker and appBlocker.permissionKind. */
export function useServices() {
    return useContext(AppControllerContext).services;
}
