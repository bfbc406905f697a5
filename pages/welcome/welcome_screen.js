import { StyleSheet } from 'react-native';

import Button from '../../components/button';
import FeatureRow from '../../components/feature_row';
import HeroScreen from '../../components/hero_screen';
import LegalFooter from '../../components/legal_footer';
import ScreenIntro from '../../components/screen_intro';
import { SPACING } from '../../theme/spacing';
import SampleNoteButton from './sample_note_button';

export default function WelcomeScreen({ navigation }) {
    return (
        <HeroScreen
            phase="dawn"
            hero={<SampleNoteButton onPress={() => navigation.navigate('PracticeGate')} />}
        >
            <ScreenIntro
                title="Start and end the day with&nbsp;thanks"
                description="Your distracting apps lock twice a day. A minute of gratitude opens them."
            />
            <FeatureRow
                iconName="weather-sunset-up"
                title="In the morning, read one"
                description="A sealed note from a real stranger."
            />
            <FeatureRow
                iconName="weather-night"
                title="At night, write one"
                description="Send it on, or keep it to yourself."
            />
            <Button
                label="Set up my gates"
                onPress={() => navigation.navigate('SetupApps')}
                style={styles.button}
            />
            <LegalFooter caption="No account. No email. No skip button." />
        </HeroScreen>
    );
}

const styles = StyleSheet.create({
    button: { marginTop: SPACING.xs },
});
