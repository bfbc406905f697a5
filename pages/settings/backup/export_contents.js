import { StyleSheet } from 'react-native';

import AppText from '../../../components/app_text';
import ListSection from '../../../components/list_section';
import SkyCard from '../../../components/sky_card';
import { formatCount } from '../../../domain/formatters';
import { SPACING } from '../../../theme/spacing';
import NoteCountRow from './note_count_row';
import PrivateNotesNotice from './private_notes_notice';

export default function ExportContents({ readCount, sharedCount, privateCount }) {
    return (
        <>
            <SkyCard phase="day" style={styles.banner}>
                <AppText variant="heading">{formatCount(readCount + sharedCount, 'note')}</AppText>
                <AppText variant="detail">In one file, to keep</AppText>
            </SkyCard>
            <PrivateNotesNotice privateCount={privateCount} />
            <ListSection
                title="In the file"
                footnote="You can import it on another phone. It isn’t encrypted, so keep it somewhere safe."
            >
                <NoteCountRow kind="read" count={readCount} />
                <NoteCountRow kind="shared" count={sharedCount} />
            </ListSection>
        </>
    );
}

const styles = StyleSheet.create({
    banner: { minHeight: 132, gap: SPACING.xs, paddingBottom: SPACING.xxxl + SPACING.md },
});
