import { FlashList } from "@shopify/flash-list";
import { useRouter, useScrollToTop } from "expo-router";
import { useRef } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { FAB } from "react-native-paper";
import { useSelector } from "react-redux";

import { useColumnCount } from "@/hooks/useColumnCount";
import { SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import AlbumCard from "./AlbumCard";

const MIN_COLUMN_WIDTH = 190;
const CELL_PADDING = SPACING.md / 2;
const LARGE_FONT_SCALE = 1.3;
const FAB_CLEARANCE = 88;
const SNACKBAR_CLEARANCE = 80;

const renderAlbum = ({ item }) => (
    <View style={styles.cell}>
        <AlbumCard album={item} />
    </View>
);

const AlbumList = ({ albums }) => {
    const colors = useColors();
    const router = useRouter();
    const { fontScale } = useWindowDimensions();
    // Large text needs wider cards, or the badges would run into the name.
    const columnCount = useColumnCount(
        MIN_COLUMN_WIDTH * fontScale,
        fontScale > LARGE_FONT_SCALE ? 1 : 2
    );
    const hasMessage = useSelector((state) => state.session.message !== null);
    const listRef = useRef(null);
    useScrollToTop(listRef);

    return (
        <>
            <FlashList
                ref={listRef}
                data={albums}
                numColumns={columnCount}
                keyExtractor={({ id }) => id}
                renderItem={renderAlbum}
                contentContainerStyle={styles.content}
            />
            <FAB
                icon="plus"
                accessibilityLabel="New album"
                color={colors.onAccent}
                onPress={() => router.navigate("/albums/new")}
                style={[
                    styles.fab,
                    hasMessage && styles.raisedFab,
                    { backgroundColor: colors.accent }
                ]}
            />
        </>
    );
};

const styles = StyleSheet.create({
    content: {
        paddingHorizontal: SPACING.lg - CELL_PADDING,
        paddingBottom: FAB_CLEARANCE
    },
    cell: { padding: CELL_PADDING },
    fab: { position: "absolute", right: SPACING.lg, bottom: SPACING.lg },
    raisedFab: { bottom: SNACKBAR_CLEARANCE }
});

export default AlbumList;
