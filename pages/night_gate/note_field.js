import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import AppTextInput from '../../components/app_text_input';
import Icon from '../../components/icon';
import NoteText from '../../components/notes/note_text';
import { useAnnouncement } from '../../components/screen_reader';
import { MAX_NOTE_LENGTH, NOTE_PREFIX, getNoteLength } from '../../domain/note_text';
import { useThemedStyles } from '../../theme/app_theme';
import { useFontScale } from '../../theme/layout';
import { RADII, SPACING } from '../../theme/spacing';
import { TYPOGRAPHY } from '../../theme/typography';

const MIN_INPUT_HEIGHT = 2 * TYPOGRAPHY.letterSmall.lineHeight;
const MIN_MESSAGE_WIDTH = 100;
// Fits the longest note on a 390-point screen.
const MAX_FIELD_HEIGHT = 304;

/**
 * The field takes the height that the keyboard leaves, and its text scrolls inside it, so the
 * counter and the controls below stay in view. The prefix is outside the editable `body`.
 */
export default function NoteField({ body, onChangeBody, error, caption, inputRef, onLayout }) {
    const styles = useThemedStyles(createStyles);
    const fontScale = useFontScale();
    const [isFocused, setIsFocused] = useState(false);
    const noteLength = getNoteLength(body);
    const isAtLimit = noteLength >= MAX_NOTE_LENGTH;
    useAnnouncement(error);
    useAnnouncement(isAtLimit ? `That’s the limit of ${MAX_NOTE_LENGTH} characters.` : null);

    return (
        <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current.focus()}
            onLayout={onLayout}
            style={[
                styles.field,
                { maxHeight: MAX_FIELD_HEIGHT * fontScale },
                isFocused && styles.focused,
                error && styles.invalid,
            ]}
        >
            <NoteText text={NOTE_PREFIX} variant="letterSmall" prefixColor="accent" />
            <View style={[styles.inputArea, { minHeight: MIN_INPUT_HEIGHT * fontScale }]}>
                <AppTextInput
                    ref={inputRef}
                    aria-label="Your note"
                    accessibilityHint="Finishes the sentence: I’m grateful for"
                    placeholder="anything, however small…"
                    value={body}
                    onChangeText={onChangeBody}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    multiline
                    autoCapitalize="none"
                    enterKeyHint="done"
                    submitBehavior="blurAndSubmit"
                    textAlignVertical="top"
                    style={[StyleSheet.absoluteFill, TYPOGRAPHY.letterSmall]}
                />
            </View>
            <View style={styles.footer}>
                <Icon
                    name={error ? 'alert-circle-outline' : caption.iconName}
                    size={16}
                    color={error ? 'danger' : 'textMuted'}
                />
                <AppText
                    role={error ? 'alert' : undefined}
                    variant="caption"
                    color={error ? 'danger' : 'textMuted'}
                    style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
                >
                    {error ?? caption.text}
                </AppText>
                <AppText
                    variant={isAtLimit ? 'captionStrong' : 'caption'}
                    color={isAtLimit ? 'accent' : 'textMuted'}
                    style={styles.counter}
                >
                    {noteLength}/{MAX_NOTE_LENGTH}
                </AppText>
            </View>
        </Pressable>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        field: {
            flexGrow: 1,
            paddingHorizontal: SPACING.lg,
            paddingVertical: SPACING.md,
            borderWidth: 1,
            borderColor: colors.border,
            borderRadius: RADII.card,
            backgroundColor: colors.surface,
        },
        focused: { borderColor: colors.accent },
        invalid: { borderColor: colors.danger },
        inputArea: { flexGrow: 1 },
        footer: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'flex-end',
            alignItems: 'center',
            gap: SPACING.xs,
            marginTop: SPACING.sm,
        },
        message: { flexGrow: 1 },
        counter: { fontVariant: ['tabular-nums'] },
    });
}
