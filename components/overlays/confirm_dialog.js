import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import AppText from '../app_text';
import Button from '../button';
import Card from '../card';
import IconTile from '../icon_tile';
import ModalOverlay from './modal_overlay';

/** `children` is extra content under `message`, such as an error Notice. */
export default function ConfirmDialog({
    isVisible,
    iconName,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    isBusy = false,
    onConfirm,
    onCancel,
    children,
}) {
    const insets = useSafeAreaInsets();
    const titleRef = useRef(null);

    return (
        <ModalOverlay
            isVisible={isVisible}
            label={title}
            titleRef={titleRef}
            onClose={isBusy ? undefined : onCancel}
            style={[styles.overlay, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
            <Card style={styles.dialog}>
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    {iconName && (
                        <IconTile
                            iconName={iconName}
                            tone={isDestructive ? 'danger' : 'accent'}
                            size={48}
                        />
                    )}
                    <AppText ref={titleRef} role="heading" variant="heading">
                        {title}
                    </AppText>
                    <AppText color="textMuted">{message}</AppText>
                    {children}
                    <View style={styles.buttons}>
                        <Button
                            variant={isDestructive ? 'danger' : 'filled'}
                            label={confirmLabel}
                            isLoading={isBusy}
                            onPress={onConfirm}
                        />
                        <Button
                            variant="muted"
                            label={cancelLabel}
                            isDisabled={isBusy}
                            onPress={onCancel}
                        />
                    </View>
                </ScrollView>
            </Card>
        </ModalOverlay>
    );
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN },
    dialog: {
        width: '100%',
        maxWidth: 400,
        flexShrink: 1,
        marginVertical: SPACING.lg,
        padding: 0,
        borderRadius: RADII.panel,
        overflow: 'hidden',
    },
    content: { gap: SPACING.md, padding: SPACING.xxl, paddingBottom: SPACING.md },
    buttons: { gap: SPACING.xs, marginTop: SPACING.sm },
});
