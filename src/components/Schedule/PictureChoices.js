import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Badge from "@/components/Common/Badge";
import Thumbnail from "@/components/Common/Thumbnail";
import Touchable from "@/components/Common/Touchable";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useColumnCount } from "@/hooks/useColumnCount";
import { selectAlbumPictures } from "@/state/selectors/pictures";
import { RADII, SPACING } from "@/theme/tokens";
import { formatNumber } from "@/utils/format";

const MIN_COLUMN_WIDTH = 130;
// A chosen picture within these rows is in view without scrolling.
const VISIBLE_ROW_COUNT = 2;

/** A grid of an album's pictures, of which one can be chosen. */
const PictureChoices = ({ albumId, selectedId, onSelect }) => {
    const pictures = useSelector((state) => selectAlbumPictures(state, albumId));
    const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 3);
    const paddingBottom = useBottomInset() + SPACING.lg;
    const [initialIndex] = useState(() =>
        pictures.findIndex(({ id }) => id === selectedId)
    );

    const renderItem = ({ item: picture, index }) => (
        <View style={styles.cell}>
            <Touchable
                role="radio"
                label={`Picture ${formatNumber(index + 1)} of ${formatNumber(pictures.length)}`}
                aria-checked={picture.id === selectedId}
                onPress={() => onSelect(picture.id)}
                style={styles.tile}
            >
                <Thumbnail picture={picture} style={[styles.tile, styles.thumbnail]} />
                {picture.id === selectedId && (
                    <Badge overPicture icon="check" label="Chosen" style={styles.badge} />
                )}
            </Touchable>
        </View>
    );

    return (
        <FlashList
            data={pictures}
            initialScrollIndex={
                initialIndex >= VISIBLE_ROW_COUNT * columnCount ? initialIndex : undefined
            }
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            contentContainerStyle={{ paddingHorizontal: SPACING.md, paddingBottom }}
        />
    );
};

const styles = StyleSheet.create({
    cell: { padding: SPACING.xs },
    tile: { borderRadius: RADII.tile },
    thumbnail: { aspectRatio: 2 / 3 },
    badge: { position: "absolute", left: SPACING.xs, bottom: SPACING.xs }
});

export default PictureChoices;
