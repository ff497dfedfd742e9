import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import Touchable from "@/components/Common/Touchable";
import { useColumnCount } from "@/hooks/useColumnCount";
import { RADII, SPACING } from "@/theme/tokens";

import DesignThumbnail from "./DesignThumbnail";
import { FAMILY_LABELS } from "./families";
import { useThumbnailCache } from "./useThumbnailCache";

const MIN_COLUMN_WIDTH = 130;
const MIN_COLUMN_COUNT = 3;
const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };

const DesignGrid = ({ designs, onSelect }) => {
    const columnCount = useColumnCount(MIN_COLUMN_WIDTH, MIN_COLUMN_COUNT);
    const cache = useThumbnailCache();

    const renderItem = ({ item: design }) => (
        <View style={styles.cell}>
            <Touchable
                label={`${design.name}, ${FAMILY_LABELS[design.family]}`}
                onPress={() => onSelect(design)}
                style={styles.tile}
            >
                <DesignThumbnail design={design} />
            </Touchable>
        </View>
    );

    return (
        <FlashList
            data={designs}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={({ viewableItems }) =>
                cache.setVisibleDesigns(viewableItems.map(({ item }) => item))
            }
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
    cell: { padding: SPACING.xs },
    tile: { borderRadius: RADII.tile }
});

export default DesignGrid;
