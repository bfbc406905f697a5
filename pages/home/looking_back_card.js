import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AirmailEdge from '../../components/artwork/airmail_edge';
import Card from '../../components/card';
import NoteText from '../../components/notes/note_text';
import PrivateView from '../../components/notes/private_view';
import Touchable from '../../components/touchable';
import { useLookingBack } from '../../state/hooks/use_history';
import { SPACING } from '../../theme/spacing';
import CardOverline from './card_overline';

const PERIOD_LABELS = { month: 'A month ago you wrote', year: 'A year ago you wrote' };
const MAX_LINE_COUNT = 3;

export default function LookingBackCard() {
    const navigation = useNavigation();
    const lookingBack = useLookingBack();

    if (!lookingBack) {
        return null;
    }
    const { period, note } = lookingBack;
    return (
        <PrivateView>
            <Touchable onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}>
                <Card style={styles.card}>
                    <AirmailEdge />
                    <View style={styles.content}>
                        <CardOverline
                            iconName="history"
                            label={PERIOD_LABELS[period]}
                            color="textMuted"
                        />
                        <NoteText
                            text={note.text}
                            variant="letterSmall"
                            prefixColor="accent"
                            numberOfLines={MAX_LINE_COUNT}
                        />
                    </View>
                </Card>
            </Touchable>
        </PrivateView>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    content: { gap: SPACING.xs, padding: SPACING.lg },
});
