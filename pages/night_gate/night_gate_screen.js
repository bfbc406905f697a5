import { useState } from 'react';

import { isPrivateNote } from '../../domain/notes';
import { useGateNavigation } from '../../navigation/use_gate_navigation';
import { useActions, useServices } from '../../state/hooks/app_context';
import { AppThemeProvider } from '../../theme/app_theme';
import NoteForm from './note_form';
import SealingScene from './sealing_scene';

export default function NightGateScreen({ route }) {
    const { announceSubmittedNote } = useActions();
    const { haptics } = useServices();
    const { openCurrentGate, openHome } = useGateNavigation();
    const [submittedNote, setSubmittedNote] = useState(null);

    function leaveGate() {
        openCurrentGate();
        announceSubmittedNote(submittedNote.id);
    }

    return (
        <AppThemeProvider appearance="dark">
            {submittedNote ? (
                <SealingScene
                    text={submittedNote.text}
                    isShared={!isPrivateNote(submittedNote)}
                    onSealed={() => haptics.playImpact('medium')}
                    onFinished={leaveGate}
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
