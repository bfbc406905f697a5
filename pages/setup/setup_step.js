import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import ScreenIntro from '../../components/screen_intro';
import { useActions } from '../../state/hooks/app_context';
import SetupProgress from './setup_progress';

/** The frame of a setup screen. It records `step` on focus, so that a restart resumes there. */
export default function SetupStep({ step, title, description, footer, children }) {
    const navigation = useNavigation();
    const { setSetupStep } = useActions();

    useFocusEffect(
        useCallback(() => {
            setSetupStep(step);
        }, [setSetupStep, step]),
    );

    return (
        <Screen
            header={
                <ScreenHeader onBack={() => navigation.goBack()}>
                    <SetupProgress step={step} />
                </ScreenHeader>
            }
            footer={footer}
        >
            <ScreenIntro title={title} description={description} />
            {children}
        </Screen>
    );
}
