import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/spacing';
import AppText from './app_text';
import FooterLink from './footer_link';

/** A caption above links to the terms and the privacy policy. `children` are extra FooterLinks. */
export default function LegalFooter({ caption, children }) {
    const navigation = useNavigation();

    function openDocument(documentId) {
        navigation.navigate('Document', { documentId });
    }

    return (
        <View style={styles.footer}>
            <AppText variant="caption" color="textMuted" align="center">
                {caption}
            </AppText>
            <View style={styles.links}>
                {children}
                <FooterLink label="Terms" onPress={() => openDocument('terms')} />
                <FooterLink label="Privacy" onPress={() => openDocument('privacy')} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // The links' touch targets already provide the space below.
    footer: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
