import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import Text from "@/components/Common/Text";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";
import { formatCount } from "@/utils/format";

import PhotoStrip from "../PhotoStrip";
import { PICKING_LABEL } from "../importText";
import BusyRow from "./BusyRow";

const PickedPhotos = ({ photos, isNewAlbum, isPicking, disabled, onAdd, onClear }) => {
    if (isPicking) return <BusyRow icon="image-sync-outline" title={PICKING_LABEL} />;

    if (photos.length === 0) {
        return (
            <RowGroup>
                <ListRow
                    icon="image-plus-outline"
                    title="Choose photos"
                    subtitle={
                        isNewAlbum
                            ? "You can also add them later"
                            : "They’re added when you save"
                    }
                    disabled={disabled}
                    onPress={onAdd}
                />
            </RowGroup>
        );
    }

    return (
        <View>
            <PhotoStrip photos={photos} />
            <View style={styles.row}>
                <Text variant="bodySmall" color="secondaryText" style={styles.count}>
                    {formatCount(photos.length, "photo")} picked
                </Text>
                <View style={styles.buttons}>
                    <Button
                        variant="text"
                        label="Clear"
                        disabled={disabled}
                        onPress={onClear}
                    />
                    <Button
                        variant="text"
                        label="Add more"
                        disabled={disabled}
                        onPress={onAdd}
                    />
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        minHeight: TOUCH_TARGET,
        marginRight: -SPACING.sm,
        marginBottom: -SPACING.md
    },
    buttons: { flexDirection: "row", marginLeft: "auto" },
    count: { paddingLeft: SPACING.xs }
});

export default PickedPhotos;
