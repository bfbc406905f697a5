import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import PrivateView from '../../components/notes/private_view';
import ScreenHeader from '../../components/screen_header';
import SearchField from '../../components/search_field';

/** Pinned outside the list, so that the field keeps its focus while the results change. */
export default function SearchHeader({ query, onChangeQuery, onClose }) {
    const subscribeToBackButton = useCallback(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);
    useFocusEffect(subscribeToBackButton);

    return (
        <ScreenHeader backLabel="Close search" onBack={onClose}>
            <PrivateView>
                <SearchField
                    autoFocus
                    label="Search notes"
                    placeholder="Search words or places"
                    value={query}
                    onChangeText={onChangeQuery}
                />
            </PrivateView>
        </ScreenHeader>
    );
}
