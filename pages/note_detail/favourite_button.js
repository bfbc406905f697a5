import IconButton from '../../components/icon_button';
import { useActions } from '../../state/hooks/app_context';

export default function FavouriteButton({ note }) {
    const { toggleFavourite } = useActions();

    return (
        <IconButton
            role="checkbox"
            aria-checked={note.isFavourite}
            label="Favourite"
            iconName={note.isFavourite ? 'star' : 'star-outline'}
            color={note.isFavourite ? 'accent' : 'textMuted'}
            onPress={() => toggleFavourite(note.id)}
        />
    );
}
