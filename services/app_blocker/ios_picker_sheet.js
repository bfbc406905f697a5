import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

// The native view debounces onSelectionChange by 100 ms, so the last one can follow the dismissal.
const DISMISSAL_DELAY_MS = 300;

/** Presents Apple's picker and passes its last selection event, or null, to `onClose`. */
export default function IosPickerSheet({ SheetView, initialToken, onClose }) {
    const lastSelectionRef = useRef(null);
    const [isDismissed, setIsDismissed] = useState(false);

    useEffect(() => {
        if (!isDismissed) {
            return undefined;
        }
        const timer = setTimeout(() => onClose(lastSelectionRef.current), DISMISSAL_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isDismissed, onClose]);

    return (
        <SheetView
            {...(initialToken && { familyActivitySelection: initialToken })}
            headerText="Choose the apps to lock"
            footerText="Choose up to 50 apps, or whole categories."
            onSelectionChange={(event) => {
                lastSelectionRef.current = event.nativeEvent;
            }}
            onDismissRequest={() => setIsDismissed(true)}
            style={styles.anchor}
        />
    );
}

const styles = StyleSheet.create({
    anchor: { position: 'absolute', width: 1, height: 1 },
});
