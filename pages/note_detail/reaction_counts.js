import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Card from '../../components/card';
import Icon from '../../components/icon';
import { REACTIONS } from '../../components/notes/reactions';
import { useFontScale } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';

const MIN_TILE_WIDTH = 80;

export default function ReactionCounts({ counts }) {
    const flexBasis = MIN_TILE_WIDTH * useFontScale();

    return (
        <View style={styles.row}>
            {REACTIONS.map(({ value, label, iconName }) => (
                <Card
                    key={value}
                    accessible
                    role="group"
                    aria-label={`${label}: ${counts[value]}`}
                    style={[styles.tile, { flexBasis }]}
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
        alignItems: 'center',
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.md,
    },
});
