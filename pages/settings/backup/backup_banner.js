import { StyleSheet } from 'react-native';

import AppText from '../../../components/app_text';
import SkyCard from '../../../components/sky_card';
import { SPACING } from '../../../theme/spacing';

// The height of the hills and the sun, which text of any size has to stay above.
const HORIZON_HEIGHT = 68;

export default function BackupBanner({ title, message }) {
    return (
        <SkyCard phase="dawn" style={styles.banner}>
            <AppText role="heading" variant="heading">
                {title}
            </AppText>
            <AppText variant="detail">{message}</AppText>
        </SkyCard>
    );
}

const styles = StyleSheet.create({
    banner: { minHeight: 0, gap: SPACING.xs, paddingBottom: HORIZON_HEIGHT },
});
