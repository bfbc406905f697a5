import AppSelectionButton from '../../components/editors/app_selection_button';
import AppSelectionCard from '../../components/editors/app_selection_card';
import { getPermissionProblem } from '../../components/editors/app_selection_messages';
import Button from '../../components/button';
import FeatureRow from '../../components/feature_row';
import { useAppSelectionFlow } from '../../state/hooks/use_app_selection_flow';
import AccessibilityDisclosure from '../app_picker/accessibility_disclosure';
import SetupStep from './setup_step';

export default function SetupAppsScreen({ navigation }) {
    const flow = useAppSelectionFlow();

    return (
        <>
            <SetupStep
                step="apps"
                title="Which apps pull you in?"
                description="They stay locked until you pass the gate. Your choice never leaves this phone."
                footer={
                    flow.isComplete ? (
                        <Button
                            label="Continue"
                            onPress={() => navigation.navigate('SetupTimes')}
                        />
                    ) : (
                        <AppSelectionButton flow={flow} />
                    )
                }
            >
                <AppSelectionCard flow={flow} />
                {!getPermissionProblem(flow) && (
                    <FeatureRow
                        iconName="phone-outline"
                        title="Calls always work"
                        description="There’s no emergency unlock, so leave out maps, banking and health apps."
                    />
                )}
            </SetupStep>
            <AccessibilityDisclosure {...flow.disclosureProps} />
        </>
    );
}
