import Button from '../../components/button';
import Notice from '../../components/notice';
import PlaceEditor from '../../components/editors/place_editor';
import { usePendingAction } from '../../components/use_pending_action';
import { usePlaceDraft } from '../../components/editors/use_place_draft';
import { resetStack } from '../../navigation/route_stacks';
import { useActions, useAppStore } from '../../state/hooks/app_context';
import { selectSubscriptionStatus } from '../../state/selectors';
import SetupStep from './setup_step';

export default function SetupPlaceScreen({ navigation }) {
    const { completeSetup } = useActions();
    const savedPlace = useAppStore((state) => state.profile.place);
    const isConnected = useAppStore((state) => state.isConnected);
    const isSubscribed = useAppStore(selectSubscriptionStatus) === 'active';
    const draft = usePlaceDraft(savedPlace, { isSearchDisabled: !isConnected });

    const [isSaving, finishSetup] = usePendingAction(async () => {
        await completeSetup(draft.place);
        const paywallRoutes = isSubscribed ? [] : [{ name: 'Paywall' }];
        resetStack(navigation, [{ name: 'Home' }, ...paywallRoutes]);
    });

    return (
        <SetupStep
            step="place"
            title="How will you sign?"
            description="Readers see a place, never a name."
            footer={
                !draft.isSearching && (
                    <Button label="Continue" isLoading={isSaving} onPress={finishSetup} />
                )
            }
        >
            {!isConnected && (
                <Notice
                    iconName="wifi-off"
                    title="You’re offline"
                    message="Carry on with no place for now. You can add one later in Settings."
                />
            )}
            <PlaceEditor draft={draft} />
        </SetupStep>
    );
}
