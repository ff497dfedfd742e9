import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useCallback } from "react";

import { useBottomInset } from "@/hooks/useBottomInset";
import { useColumnCount } from "@/hooks/useColumnCount";
import { SPACING } from "@/theme/tokens";

import PictureCell, { CELL_PADDING } from "./PictureCell";

const MIN_COLUMN_WIDTH = 130;
const SIDE_PADDING = SPACING.lg - CELL_PADDING;

const getPictureKey = ({ id }) => id;

/** `header` spans the full width above the cells. */
const PictureGrid = ({ albumId, pictures, selection, header, onScroll }) => {
    const { selectedIds, toggleId } = selection;
    const router = useRouter();
    const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 3);
    const bottomInset = useBottomInset();

    const openViewer = useCallback(
        (pictureId) =>
            router.navigate({
                pathname: "/viewer/album",
                params: { albumId, pictureId }
            }),
        [router, albumId]
    );

    const renderPicture = useCallback(
        ({ item, index }) => (
            <PictureCell
                picture={item}
                number={index + 1}
                isSelecting={selectedIds !== null}
                isSelected={selectedIds?.has(item.id) ?? false}
                onOpen={openViewer}
                onToggle={toggleId}
            />
        ),
        [selectedIds, openViewer, toggleId]
    );

    return (
        <FlashList
            testID="picture-grid"
            data={pictures}
            numColumns={columnCount}
            keyExtractor={getPictureKey}
            renderItem={renderPicture}
            onScroll={onScroll}
            // Anchoring to a cell would scroll the header away when a notice appears in it.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={{ marginHorizontal: -SIDE_PADDING }}
            contentContainerStyle={{
                paddingHorizontal: SIDE_PADDING,
                paddingBottom: bottomInset + SPACING.lg
            }}
        />
    );
};

export default PictureGrid;
