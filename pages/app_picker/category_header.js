import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Button from '../../components/button';
import { SPACING } from '../../theme/spacing';

export default function CategoryHeader({ title, areAllSelected, onToggleAll }) {
    const actionLabel = areAllSelected ? 'Clear all' : 'Select all';

    return (
        <View style={styles.header}>
            <AppText role="heading" variant="overline" color="textMuted">
                {title}
            </AppText>
            <Button
                variant="text"
                label={actionLabel}
                aria-label={`${actionLabel} in ${title}`}
                onPress={onToggleAll}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
        paddingTop: SPACING.md,
        paddingHorizontal: SPACING.xs,
    },
    button: { paddingHorizontal: 0 },
});
