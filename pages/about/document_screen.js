import { StyleSheet, View } from 'react-native';

import ListSection from '../../components/list_section';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import { SPACING } from '../../theme/spacing';
import DocumentSection from './document_section';
import { CREDITS } from './documents/credits';
import { PRIVACY_POLICY } from './documents/privacy_policy';
import { TERMS } from './documents/terms';
import SupportRow from './support_row';

const DOCUMENTS = { terms: TERMS, privacy: PRIVACY_POLICY, credits: CREDITS };

export default function DocumentScreen({ navigation, route }) {
    const { title, summaryTitle, Summary, sections } = DOCUMENTS[route.params.documentId];

    return (
        <Screen
            header={<ScreenHeader title={title} onBack={navigation.goBack} />}
            contentStyle={styles.content}
        >
            {Summary && (
                <ListSection title={summaryTitle}>
                    <View style={styles.summary}>
                        <Summary />
                    </View>
                </ListSection>
            )}
            {sections.map((section) => (
                <DocumentSection key={section.title} {...section} />
            ))}
            <ListSection title="Questions?">
                <SupportRow />
            </ListSection>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.xxxl },
    summary: { padding: SPACING.lg },
});
