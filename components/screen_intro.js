import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../theme/layout';
import { SPACING } from '../theme/spacing';
import AppText from './app_text';

/** A screen's large title, with an optional sentence of explanation. */
export default function ScreenIntro({ title, description }) {
    const isShortScreen = useIsShortScreen();

    return (
        <View style={styles.intro}>
            <AppText role="heading" variant={isShortScreen ? 'heading' : 'title'}>
                {title}
            </AppText>
            {description && (
                <AppText variant={isShortScreen ? 'detail' : 'body'} color="textMuted">
                    {description}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { gap: SPACING.sm },
});
