import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/icon_button';
import SegmentControl from '../../components/segment_control';
import { useThemedStyles } from '../../theme/app_theme';
import { useHasLargeText } from '../../theme/layout';
import { SPACING } from '../../theme/spacing';

const KIND_OPTIONS = [
    { value: 'read', label: 'Read' },
    { value: 'written', label: 'Written' },
];

/** `onChangeFilter` receives the changed fields of `filter`. */
export default function HistoryToolbar({ filter, onChangeFilter, isSearching, onOpenSearch }) {
    const styles = useThemedStyles(createStyles);
    const isStacked = useHasLargeText();
    const buttonStyle = isStacked && styles.stackedButton;
    const { kind, isFavouritesOnly } = filter;

    return (
        <View style={[styles.toolbar, isStacked && styles.stackedToolbar]}>
            <SegmentControl
                label="Notes to show"
                options={KIND_OPTIONS}
                value={kind}
                onChange={(nextKind) => onChangeFilter({ kind: nextKind })}
                style={isStacked ? styles.stackedSegments : styles.segments}
            />
            <IconButton
                hasBackground
                role="checkbox"
                aria-checked={isFavouritesOnly}
                label="Favourites only"
                iconName={isFavouritesOnly ? 'star' : 'star-outline'}
                color={isFavouritesOnly ? 'onAccent' : 'text'}
                onPress={() => onChangeFilter({ isFavouritesOnly: !isFavouritesOnly })}
                style={[buttonStyle, isFavouritesOnly && styles.checked]}
            />
            {!isSearching && (
                <IconButton
                    hasBackground
                    iconName="magnify"
                    label="Search notes"
                    onPress={onOpenSearch}
                    style={buttonStyle}
                />
            )}
        </View>
    );
}

function createStyles({ colors }) {
    return StyleSheet.create({
        toolbar: { flexDirection: 'row', gap: SPACING.sm },
        segments: { flex: 1 },
        stackedToolbar: { flexWrap: 'wrap' },
        stackedSegments: { width: '100%' },
        stackedButton: { flexGrow: 1 },
        checked: { backgroundColor: colors.accent },
    });
}
