import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useThemedStyles } from '../theme/app_theme';
import { RADII } from '../theme/spacing';
import ListRow from './list_row';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 160;

/** The whole row is one switch, so it is a full-size target and a single screen-reader stop. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
    const styles = useThemedStyles(createStyles);
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
        ],
    }));

    return (
        <ListRow
            role="switch"
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            accessory={
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
                </View>
            }
            {...rowProps}
        />
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        track: {
            padding: 3,
            borderWidth: 2,
            borderColor: colors.textMuted,
            borderRadius: RADII.round,
            backgroundColor: colors.surfaceMuted,
        },
        trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
        thumb: {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            marginRight: THUMB_TRAVEL,
            borderRadius: RADII.round,
            backgroundColor: colors.textMuted,
        },
        thumbOn: { backgroundColor: colors.onAccent },
    });
}
