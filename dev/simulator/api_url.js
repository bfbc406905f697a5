import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server runs on the machine that serves the bundle. `npm run dev` sets the port. */
export function getDevApiUrl() {
    const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri;
    const hostname = metroHost.replace(/:\d+$/, '');
    return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 3000}`;
}
