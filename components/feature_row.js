import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/spacing';
import AppText from './app_text';
import IconTile from './icon_tile';

export default function FeatureRow({ iconName, tone, title, description }) {
    return (
        <View accessible style={styles.row}>
            <IconTile iconName={iconName} tone={tone} />
            <View style={styles.texts}>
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
    row: { flexDirection: 'row', gap: SPACING.md },
    texts: { flex: 1, justifyContent: 'center' },
});
