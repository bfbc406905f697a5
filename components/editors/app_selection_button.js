import { getPermissionProblem } from './app_selection_messages';
import Button from '../button';

/** The main action while a `flow` from `useAppSelectionFlow` is not complete. */
export default function AppSelectionButton({ flow }) {
    return (
        <Button
            label={getPermissionProblem(flow) ? 'Try again' : 'Choose apps'}
            isLoading={flow.isBusy}
            onPress={flow.startFlow}
        />
    );
}
