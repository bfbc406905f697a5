import { SectionList, StyleSheet } from 'react-native';

import AppText from '../../components/app_text';
import EmptyState from '../../components/empty_state';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import AppRow from './app_row';
import CategoryHeader from './category_header';

const EXEMPT_APPS_MESSAGE = 'Calls, alarms, Settings and your home screen are never locked.';
// Enough rows and headers to fill the tallest phone in the first frame.
const INITIAL_ROW_COUNT = 20;

/** `onSelectionChange(apps, isSelected)` selects or deselects every one of `apps`. */
export default function AppSectionList({ sections, selectedPackageNames, onSelectionChange }) {
    function isAppSelected(app) {
        return selectedPackageNames.includes(app.packageName);
    }

    function renderHeader({ section }) {
        const areAllSelected = section.data.every(isAppSelected);
        return (
            <CategoryHeader
                title={section.title}
                areAllSelected={areAllSelected}
                onToggleAll={() => onSelectionChange(section.data, !areAllSelected)}
            />
        );
    }

    function renderRow({ item: app, index, section }) {
        return (
            <AppRow
                app={app}
                isSelected={isAppSelected(app)}
                isFirst={index === 0}
                isLast={index === section.data.length - 1}
                onPress={() => onSelectionChange([app], !isAppSelected(app))}
            />
        );
    }

    const footer =
        sections.length === 0 ? (
            <EmptyState
                iconName="magnify"
                tone="neutral"
                title="No apps found"
                message={`Try another name. ${EXEMPT_APPS_MESSAGE}`}
            />
        ) : (
            <AppText variant="caption" color="textMuted" style={styles.footnote}>
                {EXEMPT_APPS_MESSAGE}
            </AppText>
        );

    return (
        <SectionList
            sections={sections}
            keyExtractor={(app) => app.packageName}
            renderSectionHeader={renderHeader}
            renderItem={renderRow}
            ListFooterComponent={footer}
            initialNumToRender={INITIAL_ROW_COUNT}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
    footnote: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xs },
});
