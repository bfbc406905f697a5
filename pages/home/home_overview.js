import SupportOffer from '../../components/notes/support_offer';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { selectIsHistoryLocked } from '../../state/selectors';
import DataNotices from './data_notices';
import GateStatus from './gate_status';
import LookingBackCard from './looking_back_card';
import ReachCard from './reach_card';

/** The cards above the history. */
export default function HomeOverview({ selectionFlow, onOpenSupport }) {
    const { dismissSupportOffer } = useActions();
    const isSupportOffered = useAppStore((state) => state.profile.isSupportOffered);
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);

    return (
        <>
            <GateStatus selectionFlow={selectionFlow} />
            {isSupportOffered && (
                <SupportOffer onAccept={onOpenSupport} onDismiss={dismissSupportOffer} />
            )}
            <DataNotices />
            <ReachCard />
            {!isHistoryLocked && <LookingBackCard />}
        </>
    );
}
