import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import ListSection from '../../components/list_section';
import { SPACING } from '../../theme/spacing';
import { FONT_FAMILIES } from '../../theme/typography';
import LinkRow from './link_row';

export default function DocumentSection({ title, paragraphs = [], listItems = [], links }) {
    return (
        <View style={styles.section}>
            <AppText role="heading" variant="letterSmall" style={styles.title}>
                {title}
            </AppText>
            {paragraphs.map((paragraph) => (
                <AppText key={paragraph} selectable style={styles.text}>
                    {paragraph}
                </AppText>
            ))}
            {listItems.map((listItem) => (
                <View key={listItem} style={styles.listItem}>
                    <AppText aria-hidden color="accent" style={styles.text}>
                        •
                    </AppText>
                    <AppText selectable style={[styles.text, styles.listItemText]}>
                        {listItem}
                    </AppText>
                </View>
            ))}
            {links && (
                <ListSection>
                    {links.map((link) => (
                        <LinkRow key={link.url} {...link} />
                    ))}
                </ListSection>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.md },
    title: { fontFamily: FONT_FAMILIES.serifStrong },
    text: { lineHeight: 24 },
    listItem: { flexDirection: 'row', gap: SPACING.md },
    listItemText: { flex: 1 },
});
