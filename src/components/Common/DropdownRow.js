import { useRef, useState } from "react";
import { Keyboard, StatusBar, StyleSheet, View, useWindowDimensions } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Icon from "./Icon";
import ListRow from "./ListRow";

const MAX_LIST_HEIGHT = 424;

/**
 * Returns the margins that put the list next to the row and inside the system bars. The
 * library adds the status bar's height, which an edge-to-edge position already includes.
 */
const getListMargins = ({ position, rowHeight }, insets) => {
    const statusBarHeight = StatusBar.currentHeight ?? 0;
    return position === "top"
        ? {
              marginTop: insets.top + SPACING.lg,
              marginBottom: statusBarHeight + SPACING.xs
          }
        : {
              marginTop: rowHeight - statusBarHeight,
              marginBottom: insets.bottom + SPACING.lg
          };
};

/**
 * A row that opens a list of `options`, each `{ value, label, subtitle, icon, leading }`.
 * The Dropdown's own trigger and items accept no role, so the trigger has no height and a
 * ListRow opens the list, whose items are ListRows too. Other props go to the row.
 */
const DropdownRow = ({ label, options, value, onChange, placeholder, ...props }) => {
    const colors = useColors();
    const { height: windowHeight } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const dropdownRef = useRef(null);
    const rowRef = useRef(null);
    const [placement, setPlacement] = useState({ position: "bottom", rowHeight: 0 });
    const selectedOption = options.find((option) => option.value === value);

    const openList = () => {
        Keyboard.dismiss();
        rowRef.current.measureInWindow((x, y, width, rowHeight) => {
            setPlacement({
                position: y > windowHeight / 2 ? "top" : "bottom",
                rowHeight
            });
            dropdownRef.current.open();
        });
    };

    const selectItem = ({ option }) => {
        dropdownRef.current.close();
        onChange(option.value);
    };

    const renderItem = ({ option }) => (
        <ListRow
            role="radio"
            aria-checked={option === selectedOption}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            leading={option.leading}
            trailing={option === selectedOption && <Icon name="check" color="accent" />}
            onPress={() => selectItem({ option })}
        />
    );

    return (
        <View ref={rowRef} collapsable={false}>
            <Dropdown
                ref={dropdownRef}
                mode="auto"
                data={options.map((option, index) => ({ option, index }))}
                valueField="index"
                labelField="text"
                value={options.indexOf(selectedOption)}
                placeholder=""
                inverted={false}
                // It would jump back to the selection whenever scrolling mounts more rows.
                autoScroll={false}
                dropdownPosition={placement.position}
                maxHeight={MAX_LIST_HEIGHT}
                activeColor={colors.raisedSurface}
                backgroundColor={colors.backdrop}
                flatListProps={{
                    role: "radiogroup",
                    accessibilityLabel: label,
                    persistentScrollbar: true
                }}
                style={styles.trigger}
                containerStyle={[
                    styles.list,
                    { backgroundColor: colors.surface },
                    getListMargins(placement, insets)
                ]}
                renderRightIcon={() => null}
                renderItem={renderItem}
                onChange={selectItem}
            />
            <ListRow
                title={selectedOption?.label ?? placeholder}
                subtitle={label}
                icon={selectedOption?.icon}
                leading={selectedOption?.leading}
                trailing={<Icon name="chevron-down" />}
                onPress={openList}
                {...props}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    trigger: { height: 0, overflow: "hidden" },
    list: { borderWidth: 0, borderRadius: RADII.card, overflow: "hidden" }
});

export default DropdownRow;
