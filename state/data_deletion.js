import { INITIAL_GATE } from '../domain/gate_cycle';
import { unlockHistory } from './history_lock';
import { INITIAL_USER_STATE } from './initial_state';
import { requestCurrentGate } from './lifecycle';
import { updateGate } from './shield';
import { flushOutbox } from './sync';

/**
 * @returns the gate state of a fresh install. It keeps `entitlement`, because the subscription
 * continues, and `passedShieldId`, so that a shield whose removal failed needs no second gate.
 */
async function eraseLocalData(context, { entitlement, passedShieldId }) {
    const { services, storage, store, writeQueue } = context;
    const gate = { ...INITIAL_GATE, entitlement, passedShieldId };
    await services.files.deleteSharedFiles();
    await context.runHistoryTask(() =>
        writeQueue.runErasure(async () => {
            await storage.eraseAll();
            store.setState({ ...INITIAL_USER_STATE, gate });
        }),
    );
    return gate;
}

/**
 * Erases local data at once. `DELETE /me` follows any request that is in flight, or the next
 * reconnect. On success the navigator returns to Welcome.
 * @returns {Promise<'success' | 'locked' | 'unauthenticated' | 'failed'>}
 */
export async function deleteAllData(context) {
    const { services } = context;
    if (!(await unlockHistory(context))) {
        return 'unauthenticated';
    }
    try {
        const { lockedCycle } = await updateGate(context, (gate) =>
            gate.lockedCycle ? gate : eraseLocalData(context, gate),
        );
        if (lockedCycle) {
            return 'locked';
        }
    } catch (error) {
        services.logger.logError('Erasing local data failed', error);
        return 'failed';
    }
    await services.appBlocker
        .clearSelection()
        .catch((error) => services.logger.logError('appBlocker.clearSelection failed', error));
    requestCurrentGate(context);
    flushOutbox(context);
    return 'success';
}
