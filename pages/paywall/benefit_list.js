import { StyleSheet, View } from 'react-native';

import FeatureRow from '../../components/feature_row';
import { SPACING } from '../../theme/spacing';

export default function BenefitList() {
    return (
        <View style={styles.list}>
            <FeatureRow
                iconName="lock-outline"
                title="Locks that hold"
                description="Morning and night, with no way to skip."
            />
            <FeatureRow
                iconName="email-outline"
                title="A real note every morning"
                description="Each one is checked before it reaches you."
            />
            <FeatureRow
                iconName="notebook-outline"
                title="A journal that fills itself"
                description="Everything you read and write, kept here."
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.lg, paddingBottom: SPACING.sm },
});
