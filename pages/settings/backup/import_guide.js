import { StyleSheet } from 'react-native';

import Card from '../../../components/card';
import FeatureRow from '../../../components/feature_row';
import { SPACING } from '../../../theme/spacing';
import BackupBanner from './backup_banner';

export default function ImportGuide() {
    return (
        <>
            <BackupBanner
                title="Bring your notes back"
                message="From a file you exported from Dawnpost"
            />
            <Card style={styles.card}>
                <FeatureRow
                    iconName="playlist-plus"
                    title="Only what’s missing"
                    description="Notes that are already here stay as they are, so importing twice is safe."
                />
                <FeatureRow
                    iconName="archive-outline"
                    title="Nothing is uploaded"
                    description="Notes you wrote come back as archive copies, and aren’t shared again."
                />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.lg },
});
