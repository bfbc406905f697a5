import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/spacing';
import AppText from './app_text';
import Envelope from './artwork/envelope';
import IconTile from './icon_tile';

/** Shows the sealed envelope unless `iconName` or `artwork` is given. `children` is a button. */
export default function EmptyState({
    iconName,
    tone,
    artwork = <Envelope width={120} />,
    title,
    message,
    style,
    children,
}) {
    return (
        <View style={[styles.container, style]}>
            <View style={styles.artwork}>
                {iconName ? <IconTile iconName={iconName} tone={tone} size={64} /> : artwork}
            </View>
            <AppText role="heading" variant="letterSmall" align="center">
                {title}
            </AppText>
            {message && (
                <AppText variant="detail" color="textMuted" align="center">
                    {message}
                </AppText>
            )}
            {children && <View style={styles.action}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        width: '100%',
        maxWidth: 280,
        alignSelf: 'center',
        gap: SPACING.sm,
        paddingVertical: SPACING.xxxl,
    },
    artwork: { alignItems: 'center', marginBottom: SPACING.lg },
    action: { marginTop: SPACING.sm },
});
