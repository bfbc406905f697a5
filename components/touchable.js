import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed feedback. `pressedStyle` replaces the default dimming. */
export default function Touchable({
    role = 'button',
    isDisabled = false,
    style,
    pressedStyle = styles.pressed,
    ...pressableProps
}) {
    return (
        <Pressable
            role={role}
            disabled={isDisabled}
            style={({ pressed }) => [style, pressed && pressedStyle]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
});
