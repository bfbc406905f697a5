import { formatCount } from '../../domain/formatters';
import EmptyState from '../empty_state';
import ListRow from '../list_row';
import ListSection from '../list_section';
import { useAnnouncement } from '../screen_reader';

/** `results` comes from `searchPlaces`. */
export default function PlaceResults({ results, onChoose }) {
    useAnnouncement(`${formatCount(results.length, 'place')} found`);

    if (results.length === 0) {
        return (
            <EmptyState
                iconName="map-search-outline"
                title="That place isn’t on our map"
                message="Small towns aren’t listed. Try the nearest city, or just your country."
            />
        );
    }
    return (
        <ListSection>
            {results.map((result) => (
                <ListRow
                    key={result.label}
                    aria-label={result.label}
                    iconName={result.city ? 'map-marker-outline' : 'earth'}
                    label={result.city ?? result.country}
                    description={result.city ? result.country : 'Country'}
                    onPress={() => onChoose(result)}
                />
            ))}
        </ListSection>
    );
}
