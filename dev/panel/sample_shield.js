import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Button from '../../components/button';
import Envelope from '../../components/artwork/envelope';
import { SPACING } from '../../theme/spacing';

/** What the operating system draws over a blocked app. */
export default function SampleShield({ onOpenGate, onClose }) {
    return (
        <>
            <View style={styles.message}>
                <Envelope width={140} style={styles.envelope} />
                <AppText role="heading" variant="title" align="center">
                    Your gate is waiting
                </AppText>
                <AppText color="textMuted" align="center">
                    Open Dawnpost and pass the gate to use this app. It takes about a minute.
                </AppText>
            </View>
            <Button label="Open Dawnpost" onPress={onOpenGate} />
            <Button label="Close" variant="muted" onPress={onClose} />
        </>
    );
}

const styles = StyleSheet.create({
    message: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
    envelope: { alignSelf: 'center', marginBottom: SPACING.xxl },
});
