import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import { SPACING } from '../../theme/spacing';
import DataSection from './data_section';
import AppearanceSheet from './dialogs/appearance_sheet';
import DeleteDataDialog from './dialogs/delete_data_dialog';
import NotificationsDialog from './dialogs/notifications_dialog';
import GatesSection from './gates_section';
import PreferencesSection from './preferences_section';
import RestoreRow from './rows/restore_row';
import SubscriptionRow from './rows/subscription_row';

export default function SettingsScreen({ navigation }) {
    // One value for all three, because iOS presents one modal at a time.
    const [dialogName, setDialogName] = useState(null);
    const closeDialog = () => setDialogName(null);

    return (
        <>
            <Screen
                header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}
                contentStyle={styles.content}
            >
                <GatesSection onNotificationsDenied={() => setDialogName('notifications')} />
                <PreferencesSection onEditAppearance={() => setDialogName('appearance')} />
                <ListSection title="Subscription">
                    <SubscriptionRow />
                    <RestoreRow />
                </ListSection>
                <DataSection onDelete={() => setDialogName('deleteData')} />
                <ListSection>
                    <ListRow
                        iconName="information-outline"
                        label="About Dawnpost"
                        description="Support, terms and privacy"
                        onPress={() => navigation.navigate('About')}
                    />
                </ListSection>
            </Screen>
            <NotificationsDialog isVisible={dialogName === 'notifications'} onClose={closeDialog} />
            <AppearanceSheet isVisible={dialogName === 'appearance'} onClose={closeDialog} />
            <DeleteDataDialog isVisible={dialogName === 'deleteData'} onClose={closeDialog} />
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.xl },
});
