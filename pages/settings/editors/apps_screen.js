import AppSelectionButton from '../../../components/editors/app_selection_button';
import AppSelectionCard from '../../../components/editors/app_selection_card';
import AppText from '../../../components/app_text';
import Button from '../../../components/button';
import Screen from '../../../components/screen';
import ScreenHeader from '../../../components/screen_header';
import { useAppSelectionFlow } from '../../../state/hooks/use_app_selection_flow';
import AccessibilityDisclosure from '../../app_picker/accessibility_disclosure';

/** It holds no draft: confirming the picker saves the selection. */
export default function AppsScreen({ navigation }) {
    const flow = useAppSelectionFlow();

    return (
        <>
            <Screen
                header={<ScreenHeader title="Locked apps" onBack={navigation.goBack} />}
                footer={
                    flow.isComplete ? (
                        <Button label="Done" onPress={navigation.goBack} />
                    ) : (
                        <AppSelectionButton flow={flow} />
                    )
                }
            >
                <AppText color="textMuted">
                    A new choice applies from your next gate. There’s no emergency unlock, so leave
                    out maps, banking and health apps.
                </AppText>
                <AppSelectionCard flow={flow} />
            </Screen>
            <AccessibilityDisclosure {...flow.disclosureProps} />
        </>
    );
}
