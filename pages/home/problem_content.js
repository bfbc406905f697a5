import { getPermissionProblem } from '../../components/editors/app_selection_messages';

const NOT_SUBSCRIBED = {
    iconName: 'email-outline',
    overline: 'Not locking yet',
    title: 'Ready to begin',
    message: 'Subscribe to turn on your gates',
    actionLabel: 'See the subscription',
};

const LAPSED = {
    iconName: 'calendar-remove-outline',
    title: 'Your subscription has ended',
    message: 'Your apps won’t lock again until you renew. Your notes stay here either way.',
    actionLabel: 'Renew subscription',
};

const UNVERIFIED = {
    iconName: 'cloud-off-outline',
    title: 'Connect to keep your gates',
    message: 'Dawnpost needs the internet once a week to confirm your subscription.',
    actionLabel: 'Check again',
};

const VOID_SELECTION = {
    iconName: 'apps',
    title: 'Choose your apps again',
    message: 'Your phone forgot which apps to lock when Screen Time access was turned off.',
    actionLabel: 'Choose apps',
};

const VOID_SELECTION_WHILE_LOCKED = {
    ...VOID_SELECTION,
    message: 'Your phone forgot which apps to lock. Pass this gate first, then choose them here.',
    actionLabel: null,
};

/** By `blocker.failure`. */
const SHIELD_FAILURES = {
    status: {
        overline: 'Needs a check',
        title: 'We can’t check your apps',
        message: 'Your phone didn’t tell us whether they’re locked.',
    },
    apply: {
        title: 'Your apps didn’t lock',
        message: 'Your phone didn’t lock them at this gate.',
    },
    schedule: {
        title: 'Your next gate isn’t set',
        message: 'Your phone didn’t accept it, so your apps may not lock on time.',
    },
    remove: {
        overline: 'Still locked',
        title: 'Your apps didn’t open',
        message:
            'You passed the gate, but your phone didn’t unlock them. You won’t have to pass it again.',
    },
};

/**
 * @param problem The result of `selectLockingProblem`.
 * @returns `{ iconName, title, message, actionLabel }`, and `overline` where "Not locking" is untrue.
 */
export function getProblemContent(problem, { isLocked, isSubscribedNow, failure, selectionFlow }) {
    switch (problem) {
        case 'notSubscribed':
            return NOT_SUBSCRIBED;
        case 'lapsed':
            // The problem starts once the next gate is after the subscription's end.
            return isSubscribedNow ? { ...LAPSED, title: 'Your subscription is ending' } : LAPSED;
        case 'unverified':
            return UNVERIFIED;
        case 'permission':
            return getPermissionContent(selectionFlow);
        case 'selection':
            return isLocked ? VOID_SELECTION_WHILE_LOCKED : VOID_SELECTION;
        case 'failure':
            return {
                ...SHIELD_FAILURES[failure],
                iconName: 'alert-outline',
                actionLabel: 'Try again',
            };
        default:
            throw new Error(`problem must be a locking problem, received ${problem}`);
    }
}

function getPermissionContent({ permissionKind, permission: reportedPermission }) {
    // Setup obtained the permission, so 'notDetermined' means that it was revoked since.
    const permission = reportedPermission === 'notDetermined' ? 'denied' : reportedPermission;
    const canUserGrant = permission === 'denied' || permission === 'disconnected';
    return {
        ...getPermissionProblem({ permissionKind, permission }),
        actionLabel: canUserGrant ? 'Turn it back on' : 'Try again',
    };
}
