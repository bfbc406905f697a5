import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Icon from '../../components/icon';
import NoteText from '../../components/notes/note_text';
import Touchable from '../../components/touchable';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { selectToday } from '../../state/selectors';
import { useAppTheme } from '../../theme/app_theme';
import { useFontScale } from '../../theme/layout';
import { RADII, SPACING } from '../../theme/spacing';
import { TYPOGRAPHY } from '../../theme/typography';
import { chooseTint, getCaption } from './note_card_content';

const ICON_SIZE = 16;

export default function NoteCard({ note }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const { formatRelativeDate } = useDateFormatters();
    const today = useAppStore(selectToday);
    const captionLineHeight = TYPOGRAPHY.captionStrong.lineHeight * useFontScale();
    const caption = getCaption(note);
    const backgroundColor = note.isFlagged
        ? colors.surfaceMuted
        : chooseTint(note.date, colors.noteTints);

    return (
        <Touchable
            onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
            style={[styles.card, { backgroundColor }]}
        >
            {!note.isFlagged && <NoteText text={note.text} style={styles.text} />}
            <View style={[styles.row, styles.caption]}>
                <View style={[styles.captionIcon, { height: captionLineHeight }]}>
                    <Icon name={caption.iconName} size={ICON_SIZE} />
                </View>
                <AppText variant="captionStrong" style={styles.label}>
                    {caption.label}
                </AppText>
            </View>
            <View style={styles.row}>
                <AppText variant="caption" color="textMuted" style={styles.label}>
                    {formatRelativeDate(note.date, today)}
                </AppText>
                {note.isFavourite && (
                    <View role="img" aria-label="Favourite">
                        <Icon name="star" size={ICON_SIZE} color="accent" />
                    </View>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: 14, paddingVertical: SPACING.lg, borderRadius: RADII.card },
    text: { marginBottom: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    // The icon stays beside the first line of a label that wraps.
    caption: { alignItems: 'flex-start' },
    captionIcon: { justifyContent: 'center' },
    label: { flex: 1 },
});
