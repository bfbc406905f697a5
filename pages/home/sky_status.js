import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import SkyCard from '../../components/sky_card';
import { useIsCompact } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';
import CardOverline from './card_overline';

// These keep wrapped text clear of the sun or moon, and of the hills.
const SUN_CLEARANCE = 52;
const HILL_CLEARANCE = 28;

/** `message` is text, or a component that renders text. `button` makes the card taller. */
export default function SkyStatus({ phase, iconName, overline, title, message, button }) {
    const isCompact = useIsCompact();

    return (
        <SkyCard phase={phase} size={button ? 'tallCard' : 'card'}>
            <View accessible style={styles.texts}>
                <View style={styles.heading}>
                    <CardOverline iconName={iconName} label={overline} />
                    <AppText variant={isCompact ? 'heading' : 'title'}>{title}</AppText>
                </View>
                <AppText>{message}</AppText>
            </View>
            {button && <View style={styles.button}>{button}</View>}
        </SkyCard>
    );
}

const styles = StyleSheet.create({
    texts: { gap: SPACING.xs, marginBottom: HILL_CLEARANCE },
    heading: { gap: SPACING.xs, marginEnd: SUN_CLEARANCE },
    button: { marginTop: SPACING.lg },
});
