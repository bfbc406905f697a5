import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';
import Button from '../button';
import Card from '../card';
import FeatureRow from '../feature_row';

/** Mentions no note, so that Home can show it while the history is locked. */
export default function SupportOffer({ onAccept, onDismiss }) {
    return (
        <Card>
            <FeatureRow
                iconName="hand-heart-outline"
                title="If things feel heavy"
                description="Talking can help, and someone is ready to listen whenever you are."
            />
            <View style={styles.buttons}>
                <Button
                    variant="secondary"
                    label="Find support"
                    onPress={onAccept}
                    style={styles.button}
                />
                {onDismiss && (
                    <Button
                        variant="muted"
                        label="No thanks"
                        onPress={onDismiss}
                        style={styles.button}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', marginTop: SPACING.md },
    button: { flexGrow: 1 },
});
