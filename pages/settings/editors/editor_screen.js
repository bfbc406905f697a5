import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import AppText from '../../../components/app_text';
import Button from '../../../components/button';
import Screen from '../../../components/screen';
import ScreenHeader from '../../../components/screen_header';
import UnsavedChangesGuard from './unsaved_changes_guard';

/** The frame of an editor that holds a draft. It goes back once `onSave` resolves. */
export default function EditorScreen({
    title,
    description,
    saveLabel,
    hasChanges,
    isValid = true,
    isSaveHidden = false,
    onSave,
    children,
}) {
    const navigation = useNavigation();
    const [status, setStatus] = useState('editing');
    const isEditing = status === 'editing';

    // An effect, so that the guard has rendered as disabled before the screen is removed.
    useEffect(() => {
        if (status === 'saved' && navigation.isFocused()) {
            navigation.goBack();
        }
    }, [navigation, status]);

    async function handleSave() {
        setStatus('saving');
        await onSave();
        setStatus('saved');
    }

    return (
        <>
            <Screen
                header={<ScreenHeader title={title} onBack={navigation.goBack} />}
                footer={
                    !isSaveHidden && (
                        <Button
                            label={saveLabel}
                            isLoading={!isEditing}
                            isDisabled={isEditing && !(hasChanges && isValid)}
                            onPress={handleSave}
                        />
                    )
                }
            >
                <AppText color="textMuted">{description}</AppText>
                {children}
            </Screen>
            <UnsavedChangesGuard isEnabled={isEditing && hasChanges} />
        </>
    );
}
