import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import AppContent from './navigation/app_content';
import { createAppController } from './state/app_controller';
import { AppControllerContext } from './state/hooks/app_context';
import { AppThemeProvider } from './theme/app_theme';
import { FONT_ASSETS } from './theme/fonts';

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
    const [controller] = useState(() => createAppController(services));
    const launchStatus = useStore(controller.store, (state) => state.launchStatus);
    const appearance = useStore(controller.store, (state) => state.profile.appearance);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    // After a font error the app renders with system fonts, so that a gate stays passable.
    const isReady = launchStatus !== 'loading' && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        const unsubscribe = controller.actions.subscribeToDevice();
        controller.actions.launchApp();
        return unsubscribe;
    }, [controller]);

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <AppControllerContext.Provider value={controller}>
                        <AppThemeProvider appearance={appearance}>
                            {isReady && <AppContent />}
                        </AppThemeProvider>
                    </AppControllerContext.Provider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
