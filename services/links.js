import { Linking } from 'react-native';

export const links = {
    openUrl: (url) => Linking.openURL(url),

    openAppSettings: () => Linking.openSettings(),

    /** The URL is not passed on: every link opens the current gate, and none carries a command. */
    subscribeToIncomingLinks(listener) {
        const subscription = Linking.addEventListener('url', () => listener());
        return () => subscription.remove();
    },
};
