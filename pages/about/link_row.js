import Icon from '../../components/icon';
import ListRow from '../../components/list_row';
import { useActions } from '../../state/hooks/app_context';

/** A ListRow that opens `url` in another app. */
export default function LinkRow({ url, ...rowProps }) {
    const { openUrl } = useActions();

    return (
        <ListRow
            role="link"
            accessory={<Icon name="open-in-new" size={18} color="textMuted" />}
            onPress={() => openUrl(url)}
            {...rowProps}
        />
    );
}
