import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../theme/spacing';
import AppText from './app_text';
import Touchable from './touchable';

export default function FooterLink({ label, isDisabled, ...touchableProps }) {
    return (
        <Touchable isDisabled={isDisabled} style={styles.link} {...touchableProps}>
            <AppText variant="captionStrong" color={isDisabled ? 'textMuted' : 'text'}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
