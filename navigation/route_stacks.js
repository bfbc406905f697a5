const SETUP_ROUTE_NAMES = {
    welcome: 'Welcome',
    apps: 'SetupApps',
    times: 'SetupTimes',
    place: 'SetupPlace',
};
const GATE_ROUTE_NAMES = { morning: 'MorningGate', night: 'NightGate' };

/** Home, or the setup screens up to the step that the user reached. */
export function getHomeRoutes({ gate, profile }) {
    if (gate.isSetupComplete) {
        return [{ name: 'Home' }];
    }
    const stepCount = Object.keys(SETUP_ROUTE_NAMES).indexOf(profile.setupStep) + 1;
    return Object.values(SETUP_ROUTE_NAMES)
        .slice(0, stepCount)
        .map((name) => ({ name }));
}

/** The locked cycle's gate on top of Home. A shield leads to a gate even before setup. */
export function getCurrentRoutes(state) {
    const { lockedCycle } = state.gate;
    const gateRoutes = lockedCycle
        ? [{ name: GATE_ROUTE_NAMES[lockedCycle.kind], params: { cycleId: lockedCycle.id } }]
        : [];
    return [...getHomeRoutes(state), ...gateRoutes];
}

/** Replaces the stack. A bottom screen that stays keeps its key, so that it is not remounted. */
export function resetStack(navigation, [bottomRoute, ...upperRoutes]) {
    const [currentBottomRoute] = navigation.getState().routes;
    const routes = [
        currentBottomRoute.name === bottomRoute.name ? currentBottomRoute : bottomRoute,
        ...upperRoutes,
    ];
    navigation.reset({ index: routes.length - 1, routes });
}
