import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import PrivateView from '../../components/notes/private_view';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import { useAppStore } from '../../state/hooks/app_context';
import { useDateFormatters } from '../../state/hooks/use_date_formatters';
import { selectToday } from '../../state/selectors';
import { useIsCompact } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';

/** A screen titled with a note's `date`. */
export default function NoteFrame({ date, headerActions, children }) {
    const navigation = useNavigation();
    const today = useAppStore(selectToday);
    const { formatDate, formatLongDate } = useDateFormatters();
    const isCompact = useIsCompact();
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    const title = isThisYear && !isCompact ? formatLongDate(date) : formatDate(date, today);

    return (
        <Screen
            header={
                <PrivateView>
                    <ScreenHeader
                        title={title}
                        onBack={navigation.goBack}
                        actions={headerActions}
                    />
                </PrivateView>
            }
        >
            <PrivateView style={styles.content}>{children}</PrivateView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.lg },
});
