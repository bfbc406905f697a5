import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import AppText from '../app_text';
import ModalOverlay from './modal_overlay';
import SheetPanel from './sheet_panel';

/**
 * `children` are mounted only while the sheet is open, so their state resets on each opening.
 * While `isBusy`, the user cannot dismiss the sheet.
 */
export default function BottomSheet({
    isVisible,
    title,
    message,
    isBusy = false,
    onClose,
    children,
}) {
    const insets = useSafeAreaInsets();
    const titleRef = useRef(null);
    const onDismiss = isBusy ? undefined : onClose;

    return (
        <ModalOverlay
            isVisible={isVisible}
            label={title}
            titleRef={titleRef}
            onClose={onDismiss}
            style={[styles.overlay, { paddingTop: insets.top + SPACING.xxl }]}
        >
            <SheetPanel onClose={onDismiss}>
                <ScrollView
                    tabIndex={0}
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        styles.content,
                        { paddingBottom: insets.bottom + SPACING.md },
                    ]}
                >
                    <View style={styles.heading}>
                        <AppText ref={titleRef} role="heading" variant="heading">
                            {title}
                        </AppText>
                        {message && <AppText color="textMuted">{message}</AppText>}
                    </View>
                    {children}
                </ScrollView>
            </SheetPanel>
        </ModalOverlay>
    );
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
    heading: { gap: SPACING.sm },
});
