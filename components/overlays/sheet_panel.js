import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useThemedStyles } from '../../theme/app_theme';
import { RADII, SPACING } from '../../theme/spacing';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** The surface of a BottomSheet: it slides in on mount and closes when its handle is dragged. */
export default function SheetPanel({ onClose, children }) {
    const styles = useThemedStyles(createStyles);
    const offset = useSharedValue(ENTRY_OFFSET);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    useEffect(() => {
        offset.set(withTiming(0, SLIDE_TIMING));
    }, [offset]);

    const dragGesture = Gesture.Pan()
        .enabled(Boolean(onClose))
        .onUpdate((event) => {
            offset.set(Math.max(0, event.translationY));
        })
        .onEnd((event) => {
            if (event.translationY > DISMISS_DISTANCE) {
                scheduleOnRN(onClose);
            } else {
                offset.set(withTiming(0));
            }
        });

    return (
        <Animated.View style={[styles.panel, slideStyle]}>
            <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.handleArea}>
                    <View style={styles.handle} />
                </View>
            </GestureDetector>
            {children}
        </Animated.View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        panel: {
            width: '100%',
            maxWidth: 480,
            flexShrink: 1,
            borderTopLeftRadius: RADII.panel,
            borderTopRightRadius: RADII.panel,
            backgroundColor: colors.background,
            boxShadow: `0 -1px 0 ${colors.border}`,
        },
        handleArea: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.xl },
        handle: { width: 40, height: 4, borderRadius: RADII.round, backgroundColor: colors.border },
    });
}
