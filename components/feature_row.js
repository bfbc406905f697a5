import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../theme/layout';
import { SPACING } from '../theme/spacing';
import AppText from './app_text';
import IconTile from './icon_tile';

export default function FeatureRow({ iconName, tone, title, description }) {
    const isStacked = useHasLargeText();

    return (
        <View accessible style={isStacked ? styles.stack : styles.row}>
            <IconTile iconName={iconName} tone={tone} />
            <View style={!isStacked && styles.rowTexts}>
                <AppText variant="bodyStrong">{title}</AppText>
                {description && (
                    <AppText variant="detail" color="textMuted">
                        {description}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.sm },
    row: { flexDirection: 'row', gap: SPACING.md },
    rowTexts: { flex: 1, justifyContent: 'center' },
});
