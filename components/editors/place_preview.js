import { StyleSheet, View } from 'react-native';

import { NOTE_PREFIX } from '../../domain/note_text';
import { useAppStore } from '../../state/hooks/app_context';
import { selectToday } from '../../state/selectors';
import { SPACING } from '../../theme/spacing';
import AppText from '../app_text';
import Letter from '../notes/letter';

export default function PlacePreview({ placeLabel }) {
    const today = useAppStore(selectToday);

    return (
        <View style={styles.preview}>
            <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
                What a reader sees
            </AppText>
            <Letter text={`${NOTE_PREFIX} …`} placeLabel={placeLabel} date={today} />
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
    title: { paddingHorizontal: SPACING.xs },
});
