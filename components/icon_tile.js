import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/app_theme';
import Icon from './icon';

const TONES = {
    accent: { iconColor: 'accent', fillColor: 'accentTint' },
    success: { iconColor: 'success', fillColor: 'successTint' },
    warning: { iconColor: 'warning', fillColor: 'warningTint' },
    danger: { iconColor: 'danger', fillColor: 'dangerTint' },
    neutral: { iconColor: 'textMuted', fillColor: 'surfaceMuted' },
};

export default function IconTile({ iconName, tone = 'accent', size = 40 }) {
    const { colors } = useAppTheme();
    const { iconColor, fillColor } = TONES[tone];
    const shape = { width: size, height: size, borderRadius: size * 0.3 };

    return (
        <View style={[styles.tile, shape, { backgroundColor: colors[fillColor] }]}>
            <Icon name={iconName} size={Math.round(size * 0.55)} color={iconColor} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
