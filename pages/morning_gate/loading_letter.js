import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import LetterPaper from '../../components/notes/letter_paper';
import Postmark from '../../components/artwork/postmark';
import { useAnnouncement } from '../../components/screen_reader';
import { LIGHT_COLORS } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/spacing';

const MESSAGE = 'Your note is on its way…';
const LINE_WIDTHS = ['92%', '100%', '84%', '56%'];

export default function LoadingLetter() {
    useAnnouncement(MESSAGE);

    return (
        <LetterPaper>
            <View style={styles.header}>
                <ActivityIndicator aria-hidden color={LIGHT_COLORS.accent} />
                <AppText variant="detail" color="textMuted" style={styles.message}>
                    {MESSAGE}
                </AppText>
                <Postmark />
            </View>
            {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
            ))}
        </LetterPaper>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    message: { flex: 1 },
    line: {
        height: SPACING.lg,
        marginVertical: SPACING.xs,
        borderRadius: RADII.round,
        backgroundColor: LIGHT_COLORS.surfaceMuted,
    },
});
