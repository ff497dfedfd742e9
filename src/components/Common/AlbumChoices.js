import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/theme/tokens";

import ListRow from "./ListRow";
import QuickAlbumForm from "./QuickAlbumForm";
import RowGroup, { ROW_GAP } from "./RowGroup";
import { useAlbumOptions } from "./useAlbumOptions";

// Fills a phone's window, so that a sheet opens at its final height.
const INITIAL_ROW_COUNT = 14;

/**
 * Lists the albums under "New album", which creates one before it calls `onSelect`.
 * It scrolls itself, with `header`, because a library can have hundreds of albums.
 */
const AlbumChoices = ({ header, onSelect, contentStyle }) => {
    const options = useAlbumOptions();
    const [isCreating, setIsCreating] = useState(false);

    const newAlbumControl = isCreating ? (
        <QuickAlbumForm onCreated={onSelect} onCancel={() => setIsCreating(false)} />
    ) : (
        <RowGroup style={options.length > 0 && styles.firstRow}>
            <ListRow
                icon="plus"
                color="accent"
                title="New album"
                trailing={null}
                onPress={() => setIsCreating(true)}
            />
        </RowGroup>
    );

    const renderOption = ({ item: { value, label, subtitle, leading }, index }) => (
        <View style={[styles.row, index === options.length - 1 && styles.lastRow]}>
            <ListRow
                title={label}
                subtitle={subtitle}
                leading={leading}
                trailing={null}
                onPress={() => onSelect(value)}
            />
        </View>
    );

    return (
        <FlatList
            data={isCreating ? [] : options}
            keyExtractor={({ value }) => value}
            renderItem={renderOption}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={5}
            // Clipping, which is on by default on Android, would detach the name field.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    {newAlbumControl}
                </View>
            }
            contentContainerStyle={[styles.content, contentStyle]}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg },
    header: { gap: SPACING.md },
    firstRow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    row: { paddingTop: ROW_GAP },
    lastRow: {
        overflow: "hidden",
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card
    }
});

export default AlbumChoices;
