export const PERMISSION_EXPLANATIONS = {
    screenTime: 'Your phone will ask for Screen Time access first. That’s how Dawnpost locks apps.',
    accessibility:
        'You’ll be asked for accessibility access first. That’s how Dawnpost locks apps.',
};

const UNSUPPORTED_PHONE = {
    iconName: 'cellphone-remove',
    title: 'This phone can’t lock apps',
    message:
        'It doesn’t offer what Dawnpost needs. If a system update is waiting, install it and try again.',
};

const PERMISSION_PROBLEMS = {
    screenTime: {
        denied: {
            iconName: 'shield-alert-outline',
            title: 'Screen Time access is off',
            message: 'Dawnpost can’t lock your apps without it. It never sees what you do in them.',
        },
        restricted: {
            iconName: 'shield-lock-outline',
            title: 'Screen Time is restricted',
            message:
                'A parent, school or workplace may manage this phone, or it may be signed out of iCloud. Check in your phone’s Settings, then try again.',
        },
        unsupported: UNSUPPORTED_PHONE,
    },
    accessibility: {
        denied: {
            iconName: 'shield-alert-outline',
            title: 'Accessibility access is off',
            message:
                'Dawnpost can’t lock your apps without it. Find Dawnpost in your phone’s accessibility settings and turn it on.',
        },
        restricted: {
            iconName: 'shield-lock-outline',
            title: 'Accessibility access is restricted',
            message:
                'A parent, school or workplace may manage this phone. Ask them to allow Dawnpost, then try again.',
        },
        disconnected: {
            iconName: 'restart-alert',
            title: 'Locking has stopped',
            message:
                'Find Dawnpost in your phone’s accessibility settings, turn it off, then turn it on again.',
        },
        unsupported: UNSUPPORTED_PHONE,
    },
};

const PICKER_NOTICES = {
    cancelled: { kind: 'info', message: 'Nothing was chosen. One app is enough to start with.' },
    empty: { kind: 'error', message: 'Choose at least one app to lock.' },
    tooMany: {
        kind: 'error',
        message:
            'Your phone can lock up to 50 apps. Choose fewer, or pick whole categories instead.',
    },
    locked: { kind: 'info', message: 'Pass your gate first, then choose your apps.' },
    failed: { kind: 'error', message: 'The list of apps didn’t open. Please try again.' },
};

/** @returns `{ iconName, title, message }`, or null when the permission is granted or not yet asked for. */
export function getPermissionProblem({ permissionKind, permission }) {
    return PERMISSION_PROBLEMS[permissionKind][permission] ?? null;
}

/** @returns the props of a Notice for the picker's last result, or null when it needs none. */
export function getPickerNotice({ pickerResult, selection }) {
    const notice = PICKER_NOTICES[pickerResult];
    if (!notice || (selection && pickerResult === 'cancelled')) {
        return null;
    }
    return { ...notice, title: selection ? 'Your apps haven’t changed' : null };
}
