import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Card from '../../components/card';
import Icon from '../../components/icon';
import { REACTIONS } from '../../components/reactions';
import { SPACING } from '../../theme/spacing';

export default function ReactionCounts({ counts }) {
    return (
        <View style={styles.row}>
            {REACTIONS.map(({ value, label, iconName }) => (
                <Card
                    key={value}
                    accessible
                    role="group"
                    aria-label={`${label}: ${counts[value]}`}
                    style={styles.tile}
                >
                    <Icon name={iconName} color={counts[value] > 0 ? 'accent' : 'textMuted'} />
                    <AppText variant="heading" color={counts[value] > 0 ? 'text' : 'textMuted'}>
                        {counts[value]}
                    </AppText>
                    <AppText variant="caption" color="textMuted" align="center">
                        {label}
                    </AppText>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // Tiles wrap when large text makes them wider than the row.
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
        flexGrow: 1,
        minWidth: '28%',
        alignItems: 'center',
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.md,
    },
});
