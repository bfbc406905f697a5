import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import AppText from '../../components/app_text';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import Sky from '../../components/artwork/sky';
import { AppThemeProvider } from '../../theme/app_theme';
import { MIN_TARGET_SIZE } from '../../theme/spacing';

const SUNRISE_DISTANCE = 84;

/**
 * The frame of the morning and practice gates. The sun rises as the shared value `sunProgress`
 * runs from 0 to 1, and the content scrolls to its top whenever `contentKey` changes.
 */
export default function DawnScreen({
    overline,
    exitIconName,
    exitLabel,
    onExit,
    sunProgress,
    contentKey,
    footer,
    children,
}) {
    const scrollRef = useRef(null);
    const isReduced = useReducedMotion();
    const sunStyle = useAnimatedStyle(() => ({
        opacity: isReduced ? 0.3 + 0.7 * sunProgress.get() : 1,
        transform: [{ translateY: -SUNRISE_DISTANCE * (isReduced ? 1 : sunProgress.get()) }],
    }));

    useEffect(() => {
        scrollRef.current.scrollTo({ y: 0, animated: false });
    }, [contentKey]);

    return (
        <AppThemeProvider appearance="light">
            <Screen
                scrollRef={scrollRef}
                background={<Sky phase="dawn" sunStyle={sunStyle} />}
                header={
                    <ScreenHeader
                        backIconName={exitIconName}
                        backLabel={exitLabel}
                        onBack={onExit}
                        actions={<View style={styles.spacer} />}
                    >
                        <AppText variant="overline" align="center">
                            {overline}
                        </AppText>
                    </ScreenHeader>
                }
                // The footer lies on the darkest hill.
                footer={<AppThemeProvider appearance="dark">{footer}</AppThemeProvider>}
            >
                {children}
            </Screen>
        </AppThemeProvider>
    );
}

const styles = StyleSheet.create({
    spacer: { width: MIN_TARGET_SIZE },
});
