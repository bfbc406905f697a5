import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';

import { usePendingAction } from '../../components/use_pending_action';
import { AppControllerContext } from '../../state/hooks/app_context';
import { selectLockingProblem } from '../../state/selectors';

/** @returns `{ onAction, isBusy }` for the button that resolves `problem`. */
export function useProblemAction(problem, selectionFlow) {
    const navigation = useNavigation();
    const { actions, store } = useContext(AppControllerContext);

    // A retry that fails changes nothing on the screen, so a toast answers the press.
    const [isRetrying, runRetry] = usePendingAction(async (retryAction, failureMessage) => {
        await retryAction();
        if (selectLockingProblem(store.getState()) === problem) {
            actions.showToast('error', failureMessage);
        }
    });

    const actionByProblem = {
        notSubscribed: () => navigation.navigate('Paywall'),
        lapsed: () => navigation.navigate('Paywall'),
        unverified: () =>
            runRetry(actions.refreshEntitlement, 'We still can’t reach the store. Are you online?'),
        permission: selectionFlow.startFlow,
        selection: selectionFlow.startFlow,
        failure: () =>
            runRetry(actions.reconcileShield, 'That didn’t work. Restarting your phone may help.'),
    };

    return { onAction: actionByProblem[problem], isBusy: isRetrying || selectionFlow.isBusy };
}
