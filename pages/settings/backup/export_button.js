import Button from '../../../components/button';
import { usePendingAction } from '../../../components/use_pending_action';
import { useActions } from '../../../state/hooks/app_context';

/** It announces no success, because the share sheet does not report whether the file was saved. */
export default function ExportButton() {
    const { exportNotes, showToast } = useActions();
    const [isExporting, startExport] = usePendingAction(async () => {
        const result = await exportNotes();
        if (result === 'failed') {
            showToast('error', 'Couldn’t make the file. Check that your phone has free space.');
        }
    });

    return (
        <Button
            iconName="tray-arrow-up"
            label="Export"
            isLoading={isExporting}
            onPress={startExport}
        />
    );
}
