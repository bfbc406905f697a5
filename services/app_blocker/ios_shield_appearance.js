const BLUR_STYLE_DARK = 2;

// The library stores these objects in UserDefaults, which rejects null: omit a key instead.
const BASE_CONFIGURATION = {
    title: 'Your gate is waiting',
    subtitle: 'Open Dawnpost and pass the gate to use this app. It takes about a minute.',
    iconSystemName: 'envelope.fill',
    backgroundBlurStyle: BLUR_STYLE_DARK,
    backgroundColor: toShieldColor('#12111F'),
    iconTint: toShieldColor('#F4EEE4'),
    titleColor: toShieldColor('#F4EEE4'),
    subtitleColor: toShieldColor('#B0A9C0'),
    primaryButtonBackgroundColor: toShieldColor('#F3B562'),
    primaryButtonLabelColor: toShieldColor('#22180A'),
    secondaryButtonLabelColor: toShieldColor('#B0A9C0'),
};

const CLOSE_ACTION = { behavior: 'close' };

// A shield's button cannot open its app, so it sends a notification that does.
const OPEN_GATE_ACTION = {
    behavior: 'close',
    actions: [
        {
            type: 'sendNotification',
            payload: {
                identifier: 'openGate',
                title: 'Your gate is waiting',
                body: 'Tap here to open it.',
            },
        },
    ],
};

function toShieldColor(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
    return { red, green, blue, alpha: 1 };
}

export function updateShieldAppearance(deviceActivity, { canNotify }) {
    if (canNotify) {
        deviceActivity.updateShield(
            {
                ...BASE_CONFIGURATION,
                primaryButtonLabel: 'Open Dawnpost',
                secondaryButtonLabel: 'Close',
            },
            { primary: OPEN_GATE_ACTION, secondary: CLOSE_ACTION },
        );
    } else {
        deviceActivity.updateShield(
            { ...BASE_CONFIGURATION, primaryButtonLabel: 'OK' },
            { primary: CLOSE_ACTION },
        );
    }
}
