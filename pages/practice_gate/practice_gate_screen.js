import Button from '../../components/button';
import Card from '../../components/card';
import FeatureRow from '../../components/feature_row';
import { useTimeline } from '../../components/timeline';
import { getBundledNoteForDate } from '../../domain/gate_content';
import { useAppStore } from '../../state/hooks/app_context';
import { PAUSE_DURATION_SECONDS } from '../../state/hooks/use_reading_pause';
import { selectToday } from '../../state/selectors';
import DawnScreen from '../morning_gate/dawn_screen';
import EnvelopeStage from '../morning_gate/envelope_stage';
import FooterCaption from '../morning_gate/footer_caption';
import OpenedLetter from '../morning_gate/opened_letter';
import { useEnvelopeOpening } from '../morning_gate/use_envelope_opening';

const SUNRISE_DURATION_MS = 6000;

/** The morning gate's envelope and letter, without its cycle, shield, history or server. */
export default function PracticeGateScreen({ navigation }) {
    const today = useAppStore(selectToday);
    const opening = useEnvelopeOpening();
    const sunProgress = useTimeline({
        durationMs: SUNRISE_DURATION_MS,
        isPlaying: opening.isStarted,
    });

    return (
        <DawnScreen
            overline="Sample note"
            exitIconName="close"
            exitLabel="Close"
            onExit={navigation.goBack}
            sunProgress={sunProgress}
            contentKey={opening.isStarted}
            footer={
                opening.isStarted ? (
                    <Button label="Done" onPress={navigation.goBack} />
                ) : (
                    <FooterCaption
                        iconName="lock-open-variant-outline"
                        text="Just practice. Nothing is locked."
                    />
                )
            }
        >
            <EnvelopeStage
                title="Good morning"
                subtitle="This is how each day begins."
                opening={opening}
                letter={<OpenedLetter origin="bundled" text={getBundledNoteForDate(today).text} />}
            >
                <Card>
                    <FeatureRow
                        iconName="weather-sunset-up"
                        title="Yours will come from a stranger"
                        description={`Stay with it for ${PAUSE_DURATION_SECONDS} seconds while the sun rises, and your apps open.`}
                    />
                </Card>
            </EnvelopeStage>
        </DawnScreen>
    );
}
