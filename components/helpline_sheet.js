import { getHelpline } from '../domain/helplines';
import { useActions, useAppStore } from '../state/hooks/app_context';
import SupportSheet from './support_sheet';

/** A SupportSheet with the helpline of the phone's region. */
export default function HelplineSheet(sheetProps) {
    const { openUrl } = useActions();
    const regionCode = useAppStore((state) => state.localeSettings.regionCode);

    return <SupportSheet helpline={getHelpline(regionCode)} onOpenUrl={openUrl} {...sheetProps} />;
}
