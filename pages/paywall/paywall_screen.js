import { StyleSheet, View } from 'react-native';

import Envelope from '../../components/artwork/envelope';
import HeroScreen from '../../components/hero_screen';
import IconButton from '../../components/icon_button';
import ListSection from '../../components/list_section';
import ScreenIntro from '../../components/screen_intro';
import { useGateNavigation } from '../../navigation/use_gate_navigation';
import { AppThemeProvider } from '../../theme/app_theme';
import { useIsShortScreen } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';
import BenefitList from './benefit_list';
import PurchasePanel from './purchase_panel';

export default function PaywallScreen() {
    const { openHome } = useGateNavigation();
    const isShortScreen = useIsShortScreen();

    return (
        <AppThemeProvider appearance="dark">
            <HeroScreen
                phase="night"
                hero={
                    <>
                        <Envelope width={isShortScreen ? 124 : 168} />
                        <IconButton
                            iconName="close"
                            label="Close"
                            onPress={openHome}
                            style={styles.closeButton}
                        />
                    </>
                }
            >
                <ScreenIntro title="Two quiet minutes a&nbsp;day" />
                {/* On a short screen the benefits come last, so that the price needs no scrolling. */}
                {!isShortScreen && <BenefitList />}
                <PurchasePanel onSubscribed={openHome} />
                {isShortScreen && (
                    <ListSection title="What you get">
                        <View style={styles.benefits}>
                            <BenefitList />
                        </View>
                    </ListSection>
                )}
            </HeroScreen>
        </AppThemeProvider>
    );
}

const styles = StyleSheet.create({
    closeButton: { position: 'absolute', top: SPACING.xs, right: SPACING.sm },
    benefits: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
