import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

import Button from "./Button";
import MoveButtons from "./MoveButtons";
import RowGroup from "./RowGroup";
import Text from "./Text";

/**
 * Rows in winning order, between `header` and `hint`. `renderRow(item, moveButtons)` gets
 * the buttons while the user reorders, else null. `itemNoun` is "rule" or "mode".
 */
const PriorityList = ({
    items,
    itemNoun,
    hint,
    header,
    getItemName,
    renderRow,
    onMove
}) => {
    const [isReordering, setIsReordering] = useState(false);
    const canReorder = items.length > 1;

    const renderMoveButtons = (item, index) => (
        <MoveButtons
            itemName={getItemName(item)}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onMove={(offset) => onMove(item, offset)}
        />
    );

    return (
        <View>
            <RowGroup>
                {header}
                {items.map((item, index) => (
                    <Fragment key={item.id}>
                        {renderRow(
                            item,
                            canReorder && isReordering
                                ? renderMoveButtons(item, index)
                                : null
                        )}
                    </Fragment>
                ))}
            </RowGroup>
            {canReorder && (
                <View style={styles.footer}>
                    <Text variant="bodySmall" color="secondaryText" style={styles.hint}>
                        {hint}
                    </Text>
                    <Button
                        variant="text"
                        label={isReordering ? "Done" : "Reorder"}
                        accessibilityLabel={
                            isReordering ? "Done reordering" : `Reorder ${itemNoun}s`
                        }
                        onPress={() => setIsReordering(!isReordering)}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    footer: {
        flexDirection: "row",
        alignItems: "center",
        marginRight: -SPACING.sm,
        marginBottom: -SPACING.sm
    },
    hint: { flex: 1, paddingLeft: SPACING.xs, paddingVertical: SPACING.sm }
});

export default PriorityList;
