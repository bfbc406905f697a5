import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

const VIEW_BOX = { width: 318, height: 212, cornerRadius: 14 };

/** Returns the size and corner radius, as a style, of an envelope that is `width` points wide. */
export function getEnvelopeShape(width) {
    const scale = width / VIEW_BOX.width;
    return { width, height: VIEW_BOX.height * scale, borderRadius: VIEW_BOX.cornerRadius * scale };
}

/** Draws `children` over the whole parent, in the coordinates that all envelope parts share. */
export default function EnvelopeLayer({ children }) {
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
            style={StyleSheet.absoluteFill}
        >
            {children}
        </Svg>
    );
}
