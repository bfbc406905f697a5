import { StyleSheet } from 'react-native';

import AppText from '../../components/app_text';
import Envelope from '../../components/artwork/envelope';
import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import SkyCard from '../../components/sky_card';
import { useServices } from '../../state/hooks/app_context';
import { SPACING } from '../../theme/spacing';
import SupportRow from './support_row';

const DOCUMENT_ROWS = [
    { documentId: 'terms', iconName: 'script-text-outline', label: 'Sharing rules and terms' },
    { documentId: 'privacy', iconName: 'shield-lock-outline', label: 'Privacy policy' },
    { documentId: 'credits', iconName: 'hand-heart-outline', label: 'Credits' },
];

export default function AboutScreen({ navigation }) {
    const { appInfo } = useServices();

    return (
        <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
            <SkyCard phase="dawn" size="tallCard" style={styles.banner}>
                <AppText variant="heading">Dawnpost</AppText>
                <AppText variant="detail">Version {appInfo.version}</AppText>
                <Envelope width={132} style={styles.envelope} />
            </SkyCard>
            <ListSection>
                {DOCUMENT_ROWS.map(({ documentId, ...rowProps }) => (
                    <ListRow
                        key={documentId}
                        onPress={() => navigation.navigate('Document', { documentId })}
                        {...rowProps}
                    />
                ))}
            </ListSection>
            <ListSection footnote="To report a note you’ve read, open it and tap the flag.">
                <SupportRow />
            </ListSection>
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { gap: SPACING.xs },
    envelope: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
