import PlaceEditor from '../../../components/editors/place_editor';
import { usePlaceDraft } from '../../../components/editors/use_place_draft';
import { getPlaceLabel } from '../../../domain/place_label';
import { useActions, useAppStore } from '../../../state/hooks/app_context';
import EditorScreen from './editor_screen';

export default function PlaceScreen() {
    const { setPlace } = useActions();
    const savedPlace = useAppStore((state) => state.profile.place);
    const draft = usePlaceDraft(savedPlace);

    return (
        <EditorScreen
            title="Sign notes from"
            description="Notes you’ve already written keep the place they were signed with."
            saveLabel="Save place"
            hasChanges={getPlaceLabel(draft.place) !== getPlaceLabel(savedPlace)}
            isSaveHidden={draft.isSearching}
            onSave={() => setPlace(draft.place)}
        >
            <PlaceEditor draft={draft} />
        </EditorScreen>
    );
}
