import { useEffect, useEffectEvent, useState } from 'react';

import HelplineSheet from '../../components/notes/helpline_sheet';
import IconButton from '../../components/icon_button';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import { useAppStore } from '../../state/hooks/app_context';
import { useAppSelectionFlow } from '../../state/hooks/use_app_selection_flow';
import { useThrottledRefresh } from '../../state/hooks/use_throttled_refresh';
import { selectIsHistoryLocked } from '../../state/selectors';
import AccessibilityDisclosure from '../app_picker/accessibility_disclosure';
import HistoryList from './history_list';
import HistoryToolbar from './history_toolbar';
import HomeOverview from './home_overview';
import SearchHeader from './search_header';
import { useHistoryFilter } from './use_history_filter';

export default function HomeScreen({ navigation }) {
    const isHistoryLocked = useAppStore(selectIsHistoryLocked);
    const { filter, changeFilter, isSearching, openSearch, closeSearch } = useHistoryFilter();
    const selectionFlow = useAppSelectionFlow();
    const [isSupportSheetVisible, setIsSupportSheetVisible] = useState(false);
    const refreshIfDue = useThrottledRefresh();

    useEffect(() => navigation.addListener('focus', refreshIfDue), [navigation, refreshIfDue]);

    // A gate can open on top of Home at any time, and a native modal would stay above it.
    const closeModals = useEffectEvent(() => {
        setIsSupportSheetVisible(false);
        selectionFlow.disclosureProps.onDecline();
    });
    useEffect(() => navigation.addListener('blur', () => closeModals()), [navigation]);

    const screenHeader = isSearching ? (
        <SearchHeader
            query={filter.query}
            onChangeQuery={(query) => changeFilter({ query })}
            onClose={closeSearch}
        />
    ) : (
        <ScreenHeader
            title="Dawnpost"
            actions={
                <IconButton
                    iconName="cog-outline"
                    label="Settings"
                    onPress={() => navigation.navigate('Settings')}
                />
            }
        />
    );

    // A search hides the overview, so that its results fit above the keyboard.
    const listHeader = (
        <>
            {!isSearching && (
                <HomeOverview
                    selectionFlow={selectionFlow}
                    onOpenSupport={() => setIsSupportSheetVisible(true)}
                />
            )}
            {!isHistoryLocked && (
                <HistoryToolbar
                    filter={filter}
                    onChangeFilter={changeFilter}
                    isSearching={isSearching}
                    onOpenSearch={openSearch}
                />
            )}
        </>
    );

    return (
        <>
            <Screen header={screenHeader} isScrollable={false}>
                <HistoryList filter={filter} isSearching={isSearching} header={listHeader} />
            </Screen>
            <HelplineSheet
                isVisible={isSupportSheetVisible}
                onClose={() => setIsSupportSheetVisible(false)}
            />
            <AccessibilityDisclosure {...selectionFlow.disclosureProps} />
        </>
    );
}
