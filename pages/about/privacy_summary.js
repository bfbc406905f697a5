import { StyleSheet, View } from 'react-native';

import FeatureRow from '../../components/feature_row';
import { SPACING } from '../../theme/spacing';

export default function PrivacySummary() {
    return (
        <View style={styles.summary}>
            <FeatureRow
                iconName="account-off-outline"
                title="No account"
                description="Dawnpost never asks for your name or email address, or for access to your location."
            />
            <FeatureRow
                iconName="cellphone-lock"
                title="Private stays private"
                description="Private notes and your choice of apps never leave your phone."
            />
            <FeatureRow
                iconName="eye-off-outline"
                title="No tracking"
                description="There are no adverts, analytics or trackers."
            />
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.lg },
});
