import { Keyboard } from 'react-native';

import { getPlaceLabel } from '../../domain/place_label';
import PlacePreview from './place_preview';
import PlaceResults from './place_results';
import RadioList from '../radio_list';
import SearchField from '../search_field';

function listModeOptions({ place: { city, country }, isSearchDisabled }) {
    const searchHint = isSearchDisabled ? null : 'Search first';
    const cityLabel = city && getPlaceLabel({ mode: 'city', city, country });
    return [
        {
            value: 'city',
            label: 'City, Country',
            detail: cityLabel ?? searchHint,
            isDisabled: !city,
        },
        {
            value: 'country',
            label: 'Country only',
            detail: country ?? searchHint,
            isDisabled: !country,
        },
        { value: 'none', label: 'No place' },
    ];
}

/** Searches for a place and chooses how much of it readers see. `draft` is from `usePlaceDraft`. */
export default function PlaceEditor({ draft }) {
    const { place, results } = draft;

    function chooseResult(result) {
        Keyboard.dismiss();
        draft.chooseResult(result);
    }

    function chooseOnlyResult() {
        if (results.length === 1) {
            chooseResult(results[0]);
        }
    }

    return (
        <>
            <SearchField
                label="Search for a city or country"
                placeholder="Your city or country"
                value={draft.fieldText}
                isDisabled={draft.isSearchDisabled}
                onChangeText={draft.setQuery}
                onSubmitEditing={chooseOnlyResult}
            />
            {draft.isSearching ? (
                <PlaceResults results={results} onChoose={chooseResult} />
            ) : (
                <>
                    <RadioList
                        label="Sign notes with"
                        options={listModeOptions(draft)}
                        value={place.mode}
                        onChange={draft.chooseMode}
                    />
                    <PlacePreview placeLabel={getPlaceLabel(place)} />
                </>
            )}
        </>
    );
}
