import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Button from '../../components/button';
import FeatureRow from '../../components/feature_row';
import IconTile from '../../components/icon_tile';
import Notice from '../../components/notice';
import Screen from '../../components/screen';
import { SPACING } from '../../theme/spacing';
import FullScreenModal from './full_screen_modal';

const TITLE = 'Allow accessibility access?';

/**
 * Google Play's prominent disclosure: it must precede the request, name the data and its use, stand
 * apart from other notices, and take only the button as consent. Back declines.
 */
export default function AccessibilityDisclosure({ isVisible, onAccept, onDecline }) {
    return (
        <FullScreenModal isVisible={isVisible} label={TITLE} onClose={onDecline}>
            <Screen contentStyle={styles.content}>
                <IconTile iconName="human" size={56} />
                <AppText role="heading" variant="heading">
                    {TITLE}
                </AppText>
                <AppText>
                    Dawnpost uses Android’s accessibility service to see which apps are on your
                    screen and lock the ones you choose, even when Dawnpost is closed.
                </AppText>
                <FeatureRow
                    iconName="eye-outline"
                    title="What it reads"
                    description="The name and position of each app on your screen. Never what’s inside an app or what you type."
                />
                <FeatureRow
                    iconName="lock-outline"
                    title="What it does"
                    description="It covers a locked app, takes you out of it and shows the way to your gate."
                />
                <FeatureRow
                    iconName="shield-check-outline"
                    title="What it keeps"
                    description="Nothing. The apps you open aren’t recorded, sent anywhere or shared."
                />
                <Notice
                    iconName="cog-outline"
                    title="Next, in Settings"
                    message="Find Dawnpost under Downloaded apps or Installed apps and turn it on. If it’s already on, turn it off and on again."
                />
                {/* The buttons scroll with the text, so that consent follows all of it. */}
                <View style={styles.buttons}>
                    <Button label="I agree" onPress={() => onAccept()} />
                    <Button variant="muted" label="No thanks" onPress={() => onDecline()} />
                </View>
            </Screen>
        </FullScreenModal>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.xxl },
    buttons: { marginTop: 'auto', gap: SPACING.sm },
});
