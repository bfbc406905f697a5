import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import { DARK_COLORS } from '../../theme/palettes';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import SampleShield from './sample_shield';
import { usePeriodicRender } from './use_periodic_render';

/** One of the user's chosen apps. It asks the fake app blocker, not Dawnpost, whether it is blocked. */
export default function SampleApp({ simulator }) {
    usePeriodicRender();
    const insets = useSafeAreaInsets();
    const { fakes } = useStore(simulator.store);

    function openGate() {
        simulator.closeSampleApp();
        fakes.links.receiveLink();
    }

    return (
        <ScrollView
            role="dialog"
            aria-label="Sample app"
            aria-modal
            style={styles.screen}
            contentContainerStyle={[
                styles.content,
                { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.md },
            ]}
        >
            {fakes.appBlocker.isAppBlocked() ? (
                <SampleShield onOpenGate={openGate} onClose={simulator.closeSampleApp} />
            ) : (
                <>
                    <EmptyState
                        iconName="lock-open-variant-outline"
                        title="The sample app is open"
                        message="It stands for an app you chose to lock. The shield covers it at your next gate."
                        style={styles.openApp}
                    />
                    <Button label="Back to Dawnpost" onPress={simulator.closeSampleApp} />
                </>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    screen: { position: 'absolute', inset: 0, backgroundColor: DARK_COLORS.background },
    content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
    openApp: { flexGrow: 1, justifyContent: 'center' },
});
