import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext, useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppControllerContext } from '../state/hooks/app_context';
import { useAppTheme } from '../theme/app_theme';
import { getCurrentRoutes, resetStack } from './route_stacks';
import { SCREENS } from './screens';

const Stack = createStackNavigator();

const FADING_ROUTE_NAMES = ['Home', 'MorningGate', 'NightGate', 'PracticeGate', 'Paywall'];

/** Leaves a gate that is already on screen as it is, so that its pause keeps its progress. */
function showCurrentGate(navigationRef, state) {
    const { lockedCycle } = state.gate;
    const isOnScreen =
        lockedCycle && lockedCycle.id === navigationRef.getCurrentRoute().params?.cycleId;
    if (!isOnScreen) {
        resetStack(navigationRef, getCurrentRoutes(state));
    }
}

function createNavigationTheme({ colors, isDark }) {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export default function AppNavigator() {
    const { store } = useContext(AppControllerContext);
    const navigationRef = useNavigationContainerRef();
    const theme = useAppTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
    const isMotionReduced = useReducedMotion();
    const [initialState] = useState(() => ({ routes: getCurrentRoutes(store.getState()) }));

    useEffect(
        () =>
            store.subscribe((state, previousState) => {
                const isRequested = state.gateRequestCount !== previousState.gateRequestCount;
                if (isRequested && navigationRef.isReady()) {
                    showCurrentGate(navigationRef, state);
                }
            }),
        [navigationRef, store],
    );

    function getScreenOptions({ route }) {
        return {
            headerShown: false,
            animation:
                isMotionReduced || FADING_ROUTE_NAMES.includes(route.name) ? 'fade' : 'default',
            // With 'fade', iOS would otherwise close a screen on a downward swipe, like a modal.
            gestureDirection: 'horizontal',
            cardStyle: { flex: 1 },
        };
    }

    return (
        <NavigationContainer
            ref={navigationRef}
            initialState={initialState}
            theme={navigationTheme}
        >
            <Stack.Navigator screenOptions={getScreenOptions}>
                {Object.entries(SCREENS).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
