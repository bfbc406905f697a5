import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import Screen from '../../components/screen';
import ScreenHeader from '../../components/screen_header';
import SearchField from '../../components/search_field';
import { useAppTheme } from '../../theme/app_theme';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import AppSectionList from './app_section_list';
import { buildAppSections } from './app_sections';
import FullScreenModal from './full_screen_modal';
import { useInstalledApps } from './use_installed_apps';

const TITLE = 'Apps to lock';

function getConfirmLabel(appCount) {
    if (appCount === 0) {
        return 'Choose an app';
    }
    return appCount === 1 ? 'Choose 1 app' : `Choose ${appCount} apps`;
}

/** Android's picker. `onClose` receives the chosen package names, or null when it is cancelled. */
export default function AppListPicker({ listApps, initialPackageNames, onClose }) {
    const { colors } = useAppTheme();
    const { apps, error, reloadApps } = useInstalledApps(listApps);
    const [query, setQuery] = useState('');
    const [selectedPackageNames, setSelectedPackageNames] = useState(initialPackageNames);
    const sections = useMemo(
        () => apps && buildAppSections({ apps, initialPackageNames, query }),
        [apps, initialPackageNames, query],
    );

    function cancelPicker() {
        onClose(null);
    }

    function changeSelection(changedApps, isSelected) {
        const changedNames = changedApps.map((app) => app.packageName);
        setSelectedPackageNames((packageNames) => {
            const unchangedNames = packageNames.filter((name) => !changedNames.includes(name));
            return isSelected ? [...unchangedNames, ...changedNames] : unchangedNames;
        });
    }

    const header = (
        <>
            <ScreenHeader
                title={TITLE}
                backIconName="close"
                backLabel="Cancel"
                onBack={cancelPicker}
            />
            <SearchField
                label="Search apps"
                value={query}
                onChangeText={setQuery}
                isDisabled={!sections}
                style={styles.searchField}
            />
        </>
    );
    const footer = sections && (
        <Button
            label={getConfirmLabel(selectedPackageNames.length)}
            isDisabled={selectedPackageNames.length === 0}
            onPress={() => onClose(selectedPackageNames)}
        />
    );

    return (
        <FullScreenModal label={TITLE} onClose={cancelPicker}>
            <Screen header={header} footer={footer} isScrollable={!sections}>
                {sections && (
                    <AppSectionList
                        sections={sections}
                        selectedPackageNames={selectedPackageNames}
                        onSelectionChange={changeSelection}
                    />
                )}
                {error && (
                    <EmptyState
                        iconName="alert-circle-outline"
                        tone="danger"
                        title="We couldn’t list your apps"
                        message="Nothing has changed."
                    >
                        <Button label="Try again" onPress={reloadApps} />
                    </EmptyState>
                )}
                {!sections && !error && (
                    <View style={styles.loading}>
                        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
                        <AppText color="textMuted">Finding your apps…</AppText>
                    </View>
                )}
            </Screen>
        </FullScreenModal>
    );
}

const styles = StyleSheet.create({
    searchField: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
    loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
