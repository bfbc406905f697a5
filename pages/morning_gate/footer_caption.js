import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Icon from '../../components/icon';
import { useHasFewLines } from '../../theme/layout';
import { BUTTON_HEIGHT, SPACING } from '../../theme/spacing';

/** As high as the button that replaces it, so that opening the envelope shifts nothing. */
export default function FooterCaption({ iconName, text }) {
    const hasFewLines = useHasFewLines();

    if (hasFewLines) {
        return null;
    }
    return (
        <View style={styles.caption}>
            <Icon name={iconName} size={16} />
            <AppText variant="detail" align="center" style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    caption: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
    },
    text: { flexShrink: 1 },
});
