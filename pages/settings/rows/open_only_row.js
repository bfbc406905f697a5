import ListRow from '../../../components/list_row';
import { useAppStore } from '../../../state/hooks/app_context';
import { selectIsLocked } from '../../../state/selectors';

/** A ListRow that is disabled while a gate is locked, because its action could bypass the gate. */
export default function OpenOnlyRow(rowProps) {
    const isLocked = useAppStore(selectIsLocked);

    return (
        <ListRow
            disabledReason={isLocked ? 'Available once you’ve passed your gate' : null}
            {...rowProps}
        />
    );
}
