import { useState } from 'react';

import Button from '../../components/button';
import Card from '../../components/card';
import FeatureRow from '../../components/feature_row';
import IconButton from '../../components/icon_button';
import Letter from '../../components/notes/letter';
import { ARCHIVE_BADGE } from '../../components/notes/written_note_status';
import CollapsedNote from './collapsed_note';
import FavouriteButton from './favourite_button';
import FlagPrompt from './flag_prompt';
import NoteFrame from './note_frame';
import ReactionSection from './reaction_section';

export default function ReadNote({ note }) {
    const [isFlagPromptVisible, setIsFlagPromptVisible] = useState(false);
    const [isExpanded, setIsExpanded] = useState(false);
    // An imported note accepts no reaction, so it only shows one that it already has.
    const hasReactionSection = !note.isFlagged && (!note.isImported || note.reaction !== null);

    const letterActions = (
        <>
            <FavouriteButton note={note} />
            {!note.isFlagged && (
                <IconButton
                    iconName="flag-outline"
                    label="Flag this note"
                    color="textMuted"
                    onPress={() => setIsFlagPromptVisible(true)}
                />
            )}
        </>
    );

    return (
        <>
            <NoteFrame date={note.date}>
                {note.isFlagged && !isExpanded ? (
                    <CollapsedNote note={note} onExpand={() => setIsExpanded(true)} />
                ) : (
                    <Letter
                        origin={note.source === 'bundled' ? 'bundled' : 'stranger'}
                        text={note.text}
                        placeLabel={note.placeLabel}
                        date={note.date}
                        actions={letterActions}
                    />
                )}
                {isExpanded && (
                    <Button
                        variant="text"
                        label="Hide it again"
                        onPress={() => setIsExpanded(false)}
                    />
                )}
                {note.isImported && (
                    <Card>
                        <FeatureRow
                            iconName={ARCHIVE_BADGE.iconName}
                            tone={ARCHIVE_BADGE.tone}
                            title={ARCHIVE_BADGE.label}
                            description="It came from a file that you imported."
                        />
                    </Card>
                )}
                {hasReactionSection && <ReactionSection note={note} />}
            </NoteFrame>
            <FlagPrompt
                note={note}
                isVisible={isFlagPromptVisible}
                onClose={() => setIsFlagPromptVisible(false)}
            />
        </>
    );
}
