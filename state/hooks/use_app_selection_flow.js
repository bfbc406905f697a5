import { useContext, useState } from 'react';

import { selectUsableSelection } from '../selectors';
import { AppControllerContext, useAppStore } from './app_context';

/**
 * Leads from no permission to chosen apps: Android's disclosure, the system's permission request,
 * then the picker. `startFlow()` begins at the first step that is missing, and with the permission
 * already granted it opens the picker. The screen passes `disclosureProps` to an
 * AccessibilityDisclosure.
 */
export function useAppSelectionFlow() {
    const { actions, services, store } = useContext(AppControllerContext);
    const { permissionKind } = services.appBlocker;
    const reportedPermission = useAppStore((state) => state.blocker.permission);
    const selection = useAppStore(selectUsableSelection);
    const [refusal, setRefusal] = useState(null);
    const [pickerResult, setPickerResult] = useState(null);
    const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);
    const [isBusy, setIsBusy] = useState(false);
    const isGranted = reportedPermission === 'granted';

    async function openPicker() {
        setPickerResult(await actions.chooseApps());
    }

    async function requestPermission() {
        const permission = await actions.requestBlockerPermission();
        setRefusal(permission === 'granted' ? null : permission);
        // The request can void the selection, so the value of this render is out of date.
        if (permission === 'granted' && !selectUsableSelection(store.getState())) {
            await openPicker();
        }
    }

    async function runStep(performStep) {
        setIsDisclosureVisible(false);
        setPickerResult(null);
        setIsBusy(true);
        await performStep();
        setIsBusy(false);
    }

    function startFlow() {
        if (isGranted) {
            runStep(openPicker);
        } else if (permissionKind === 'accessibility') {
            setIsDisclosureVisible(true);
        } else {
            runStep(requestPermission);
        }
    }

    return {
        permissionKind,
        // Only the result of a request distinguishes 'restricted' from 'notDetermined'.
        permission: isGranted ? 'granted' : (refusal ?? reportedPermission),
        selection,
        isComplete: isGranted && selection !== null,
        pickerResult,
        isBusy,
        startFlow,
        disclosureProps: {
            isVisible: isDisclosureVisible,
            onAccept: () => runStep(requestPermission),
            onDecline: () => setIsDisclosureVisible(false),
        },
    };
}
