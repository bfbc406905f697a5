import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import SegmentControl from '../../components/segment_control';
import { SPACING } from '../../theme/spacing';

const OPTIONS = [
    { value: 'shared', label: 'Share anonymously' },
    { value: 'private', label: 'Keep private' },
];
const EXPLANATIONS = {
    shared: 'It’s checked first, then may reach a stranger’s morning.',
    private: 'It never leaves this phone.',
};

export default function VisibilityPicker({ value, onChange }) {
    return (
        <View style={styles.picker}>
            <SegmentControl
                label="Who can read it"
                options={OPTIONS}
                value={value}
                onChange={onChange}
            />
            <AppText variant="caption" align="center" style={styles.explanation}>
                {EXPLANATIONS[value]}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: SPACING.sm },
    explanation: { opacity: 0.8 },
});
