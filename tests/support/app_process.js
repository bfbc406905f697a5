import { createAppController } from '../../state/app_controller';
import { flushPromises } from './timers';

/** The calls that change something outside the process. Each is a step at which it can crash. */
const MUTATING_METHOD_NAMES = {
    keyValueStore: ['setItem', 'removeItem', 'multiSet', 'multiRemove'],
    secureStore: ['setItem', 'removeItem'],
    appBlocker: [
        'applyShield',
        'removeShield',
        'scheduleShield',
        'cancelScheduledShield',
        'clearSelection',
    ],
};

/** One run of the app on `phone`. After it stops, its mutating calls never take effect. */
export function startAppProcess(phone) {
    let isRunning = true;
    let fault = null;
    let resolveStopped;
    const stopped = new Promise((resolve) => {
        resolveStopped = resolve;
    });

    function stopProcess() {
        isRunning = false;
        unsubscribe();
        resolveStopped();
    }

    async function runStep(serviceName, methodName, args) {
        const isFaultDue = fault !== null && fault.remainingStepCount <= 0;
        if (fault) {
            fault.remainingStepCount -= 1;
        }
        if (isFaultDue && fault.kind === 'crash') {
            stopProcess();
        }
        if (!isRunning) {
            return new Promise(() => {});
        }
        if (isFaultDue && serviceName !== 'appBlocker') {
            throw new Error(`Injected failure in ${serviceName}.${methodName}`);
        }
        return phone[serviceName][methodName](...args);
    }

    const services = { ...phone };
    for (const [serviceName, methodNames] of Object.entries(MUTATING_METHOD_NAMES)) {
        services[serviceName] = { ...phone[serviceName] };
        for (const methodName of methodNames) {
            services[serviceName][methodName] = (...args) => runStep(serviceName, methodName, args);
        }
    }
    const { store, actions } = createAppController(services);
    const unsubscribe = actions.subscribeToDevice();

    return {
        getState: store.getState,
        isRunning: () => isRunning,
        stopProcess,

        /**
         * Runs `runActions(actions)` to its end or to the crash.
         * @param {?{ kind: 'crash' | 'failingWrites', stepIndex: number }} taskFault
         */
        async runTask(runActions, taskFault = null) {
            fault = taskFault && { kind: taskFault.kind, remainingStepCount: taskFault.stepIndex };
            await Promise.race([runActions(actions), stopped]);
            await flushPromises();
            fault = null;
        },
    };
}
