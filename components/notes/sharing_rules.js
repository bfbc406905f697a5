import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';
import FeatureRow from '../feature_row';

const SHARING_RULES = [
    {
        iconName: 'incognito',
        title: 'Keep it anonymous',
        description: 'No names, handles, links or contact details, yours or anyone else’s.',
    },
    {
        iconName: 'heart-outline',
        title: 'Keep it kind',
        description: 'There’s no tolerance for abuse, hate, sexual content or advertising.',
    },
    {
        iconName: 'shield-check-outline',
        title: 'Every note is checked',
        description: 'Readers can report a note too. Writers who break these rules are banned.',
    },
    {
        iconName: 'trash-can-outline',
        title: 'You can delete it later',
        description: 'It stops being sent, though anyone who has read it keeps their copy.',
    },
];

export default function SharingRules() {
    return (
        <View style={styles.list}>
            {SHARING_RULES.map((rule) => (
                <FeatureRow key={rule.title} {...rule} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.lg },
});
