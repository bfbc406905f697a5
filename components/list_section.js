import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/app_theme';
import { SPACING } from '../theme/spacing';
import AppText from './app_text';
import Card from './card';

/** A card of rows with a divider between its direct children. */
export default function ListSection({ title, footnote, children, ...cardProps }) {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.section}>
            {title && (
                <AppText role="heading" variant="overline" color="textMuted" style={styles.text}>
                    {title}
                </AppText>
            )}
            <Card style={styles.card} {...cardProps}>
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <View style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
            </Card>
            {footnote && (
                <AppText variant="caption" color="textMuted" style={styles.text}>
                    {footnote}
                </AppText>
            )}
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        section: { gap: SPACING.sm },
        text: { paddingHorizontal: SPACING.xs },
        card: { padding: 0, overflow: 'hidden' },
        divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
    });
}
