import { useEffect, useState } from 'react';

import { isPrivateNote } from '../../domain/notes';
import { useGateNavigation } from '../../navigation/use_gate_navigation';
import { useActions, useServices } from '../../state/hooks/app_context';
import { AppThemeProvider } from '../../theme/app_theme';
import NoteForm from './note_form';
import SealingScene from './sealing_scene';

export default function NightGateScreen({ navigation, route }) {
    const { announceSubmittedNote } = useActions();
    const { haptics } = useServices();
    const { openCurrentGate, openHome } = useGateNavigation();
    const [submittedNote, setSubmittedNote] = useState(null);

    // Android's Back and the iOS swipe can remove the screen before the sealing has finished.
    useEffect(() => {
        if (!submittedNote) {
            return undefined;
        }
        return navigation.addListener('beforeRemove', () =>
            announceSubmittedNote(submittedNote.id),
        );
    }, [announceSubmittedNote, navigation, submittedNote]);

    return (
        <AppThemeProvider appearance="dark">
            {submittedNote ? (
                <SealingScene
                    text={submittedNote.text}
                    isShared={!isPrivateNote(submittedNote)}
                    onSealed={() => haptics.playImpact('medium')}
                    onFinished={openCurrentGate}
                />
            ) : (
                <NoteForm
                    cycleId={route.params.cycleId}
                    onSubmitted={setSubmittedNote}
                    onExit={openHome}
                />
            )}
        </AppThemeProvider>
    );
}
