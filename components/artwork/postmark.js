import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { PAPER_COLORS } from '../../theme/palettes';
import { FONT_FAMILIES } from '../../theme/typography';
import SunriseEmblem from './sunrise_emblem';

const INK_TEXT_PROPS = {
    x: 55,
    fill: PAPER_COLORS.airmailBlue,
    fontFamily: FONT_FAMILIES.sansStrong,
    textAnchor: 'middle',
};

/** A decorative stamp. With a `countryCode` it is cancelled with that code and `date`. */
export default function Postmark({ countryCode, date }) {
    const { formatShortDate } = useDateFormatters();

    return (
        <View aria-hidden style={countryCode ? styles.postmark : styles.stampOnly}>
            <Svg width="100%" height="100%" viewBox={countryCode ? '0 0 124 66' : '68 0 56 66'}>
                <G transform="rotate(4 96 33)">
                    {/* Round dashes in the paper's colour cut the perforation. */}
                    <Path
                        d="M72 4h48v58h-48Z"
                        fill={PAPER_COLORS.stampBorder}
                        stroke={PAPER_COLORS.sheet}
                        strokeWidth={4}
                        strokeDasharray="0.1 6.9"
                        strokeLinecap="round"
                    />
                    <Rect x={77} y={9} width={38} height={48} fill={PAPER_COLORS.airmailRed} />
                    <SunriseEmblem
                        color={PAPER_COLORS.stampEmblem}
                        transform="translate(97 33) scale(0.9)"
                    />
                </G>
                {countryCode && (
                    <G fill="none" stroke={PAPER_COLORS.airmailBlue} strokeWidth={1.3}>
                        <Circle cx={56} cy={38} r={24} />
                        <Path d="M0 30q7 -5 14 0t14 0M0 38q7 -5 14 0t14 0M0 46q7 -5 14 0t14 0" />
                    </G>
                )}
                {countryCode && (
                    <G transform="rotate(-10 56 38)">
                        <Text {...INK_TEXT_PROPS} y={38} fontSize={15}>
                            {countryCode}
                        </Text>
                        <Text {...INK_TEXT_PROPS} y={49} fontSize={8}>
                            {formatShortDate(date).toUpperCase()}
                        </Text>
                    </G>
                )}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    postmark: { width: '39%', maxWidth: 124, height: 66 },
    stampOnly: { width: 56, height: 66 },
});
