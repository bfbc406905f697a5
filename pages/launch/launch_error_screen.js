import { useState } from 'react';

import AppText from '../../components/app_text';
import Button from '../../components/button';
import IconTile from '../../components/icon_tile';
import Notice from '../../components/notice';
import { useAnnouncement } from '../../components/screen_reader';
import { useAppStore } from '../../state/hooks/app_context';
import { selectNeedsPlainGate } from '../../state/selectors';
import PlainGate from './plain_gate';
import PlainScreen from './plain_screen';

const WORDING = {
    storage: {
        iconName: 'email-alert-outline',
        title: 'We can’t reach your notes',
        message: 'Dawnpost couldn’t read this phone’s storage. Nothing has been deleted.',
    },
    render: {
        iconName: 'weather-cloudy-alert',
        title: 'Something went wrong',
        message:
            'Dawnpost couldn’t show this screen. Your notes and settings are safe. If it happens again, close the app and reopen it.',
    },
};
const PASSED_MESSAGE = 'Your apps are open.';

/** @param {{ kind: 'storage' | 'render', onRetry: () => void | Promise<void> }} props */
export default function LaunchErrorScreen({ kind, onRetry }) {
    const needsPlainGate = useAppStore(selectNeedsPlainGate);
    const [isGateVisible, setIsGateVisible] = useState(false);
    const [hasPassedGate, setHasPassedGate] = useState(false);
    const [retryStatus, setRetryStatus] = useState('idle');
    const { iconName, title, message } = WORDING[kind];
    useAnnouncement(hasPassedGate ? PASSED_MESSAGE : null);

    /** A successful retry unmounts this screen, so the 'failed' status is never shown for one. */
    async function retryLaunch() {
        setRetryStatus('pending');
        await onRetry();
        setRetryStatus('failed');
    }

    function closeGate() {
        setHasPassedGate(true);
        setIsGateVisible(false);
    }

    if (isGateVisible) {
        return <PlainGate onPassed={closeGate} />;
    }
    return (
        <PlainScreen
            actions={
                <>
                    {retryStatus === 'failed' && (
                        <Notice
                            kind="error"
                            message="That didn’t work. Free up some space or restart your phone, then try again."
                        />
                    )}
                    {needsPlainGate && (
                        <Button
                            label="Read a note to unlock"
                            onPress={() => setIsGateVisible(true)}
                        />
                    )}
                    <Button
                        variant={needsPlainGate ? 'secondary' : 'filled'}
                        label="Try again"
                        isLoading={retryStatus === 'pending'}
                        onPress={retryLaunch}
                    />
                </>
            }
        >
            <IconTile iconName={iconName} size={64} />
            <AppText role="heading" variant="title">
                {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
            {needsPlainGate && (
                <Notice
                    iconName="lock-outline"
                    message="Your apps are locked, and you can still open them with a note."
                />
            )}
            {hasPassedGate && !needsPlainGate && <Notice kind="success" message={PASSED_MESSAGE} />}
        </PlainScreen>
    );
}
