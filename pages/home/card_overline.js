import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Icon from '../../components/icon';
import { SPACING } from '../../theme/spacing';

export default function CardOverline({ iconName, label, color }) {
    return (
        <View style={styles.row}>
            <Icon name={iconName} size={16} color={color} />
            <AppText variant="overline" color={color} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
    label: { flex: 1 },
});
