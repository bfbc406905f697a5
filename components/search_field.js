import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../theme/app_theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/spacing';
import { TYPOGRAPHY } from '../theme/typography';
import AppTextInput from './app_text_input';
import Icon from './icon';
import IconButton from './icon_button';

/** `label` is the accessible name and the default placeholder. */
export default function SearchField({
    label,
    placeholder = label,
    value,
    onChangeText,
    isDisabled = false,
    style,
    ...inputProps
}) {
    const styles = useThemedStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View
            style={[
                styles.field,
                isFocused && styles.focused,
                isDisabled && styles.disabled,
                style,
            ]}
        >
            <Icon name="magnify" color="textMuted" />
            <AppTextInput
                role="searchbox"
                aria-label={label}
                aria-disabled={isDisabled}
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                editable={!isDisabled}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
                {...inputProps}
            />
            {value !== '' && !isDisabled && (
                <IconButton
                    iconName="close-circle"
                    label="Clear search"
                    color="textMuted"
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        field: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.sm,
            paddingStart: SPACING.lg,
            paddingEnd: SPACING.xs,
            borderWidth: 1,
            borderColor: colors.border,
            borderRadius: RADII.card,
            backgroundColor: colors.surface,
        },
        focused: { borderColor: colors.accent },
        disabled: { backgroundColor: colors.surfaceMuted },
        // No lineHeight: iOS misaligns a single-line input that has one.
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: MIN_TARGET_SIZE + SPACING.xs,
            fontFamily: TYPOGRAPHY.body.fontFamily,
            fontSize: TYPOGRAPHY.body.fontSize,
        },
    });
}
