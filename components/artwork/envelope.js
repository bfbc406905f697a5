import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENVELOPE_COLORS, SHADOWS } from '../../theme/palettes';
import EnvelopeFlap from './envelope_flap';
import EnvelopeLayer, { getEnvelopeShape } from './envelope_layer';
import EnvelopePocket from './envelope_pocket';
import WaxSeal from './wax_seal';

/** The sealed envelope as a static, slightly tilted picture. */
function Envelope({ width, style }) {
    return (
        <View aria-hidden style={[styles.envelope, getEnvelopeShape(width), style]}>
            <EnvelopeLayer>
                <EnvelopePocket />
                <EnvelopeFlap />
                <WaxSeal />
            </EnvelopeLayer>
        </View>
    );
}

export default memo(Envelope);

const styles = StyleSheet.create({
    envelope: {
        backgroundColor: ENVELOPE_COLORS.back,
        boxShadow: SHADOWS.envelope,
        transform: [{ rotate: '-3deg' }],
    },
});
