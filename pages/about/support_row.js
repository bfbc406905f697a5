import { useServices } from '../../state/hooks/app_context';
import LinkRow from './link_row';

/** Shows the address too, for a phone without a mail app. */
export default function SupportRow() {
    const { supportEmail, version } = useServices().appInfo;
    const subject = encodeURIComponent(`Dawnpost ${version}`);

    return (
        <LinkRow
            iconName="email-outline"
            label="Contact support"
            description={supportEmail}
            url={`mailto:${supportEmail}?subject=${subject}`}
        />
    );
}
