import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/spacing';
import Button from '../button';
import RadioList from '../radio_list';

const REASONS = [
    { value: 'hurtful', label: 'It’s hurtful' },
    { value: 'personal_info', label: 'It has personal information' },
    { value: 'spam', label: 'It’s spam' },
    { value: 'other', label: 'Something else' },
];

export default function FlagForm({ submitLabel, isSending, onSubmit, onCancel }) {
    const [reason, setReason] = useState(null);

    return (
        <>
            <RadioList label="Reason" options={REASONS} value={reason} onChange={setReason} />
            <View style={styles.buttons}>
                <Button
                    label={submitLabel}
                    isDisabled={reason === null}
                    isLoading={isSending}
                    onPress={() => onSubmit(reason)}
                />
                <Button variant="muted" label="Cancel" isDisabled={isSending} onPress={onCancel} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { gap: SPACING.xs },
});
