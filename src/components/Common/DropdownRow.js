import { useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import Icon from "./Icon";
import ListRow from "./ListRow";

const MAX_LIST_HEIGHT = 424;
// A short list opens at its start, because scrolling to the selection hides what is above.
const MAX_SHORT_LIST_LENGTH = 8;

/**
 * A row that opens a list of `options`, each `{ value, label, subtitle, icon, leading }`.
 * The Dropdown's own trigger and items accept no role, so it lies unseen behind a ListRow
 * that opens it, and each item is a ListRow too. Other props go to the row.
 */
const DropdownRow = ({ label, options, value, onChange, placeholder, ...props }) => {
    const colors = useColors();
    const { height: windowHeight } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const dropdownRef = useRef(null);
    const [position, setPosition] = useState("bottom");
    const selectedOption = options.find((option) => option.value === value);
    const insetStyle =
        position === "top"
            ? { marginTop: insets.top + SPACING.lg }
            : { marginBottom: insets.bottom + SPACING.lg };

    const openList = (event) => {
        const isInLowerPart = event?.nativeEvent.pageY > windowHeight * 0.55;
        setPosition(isInLowerPart ? "top" : "bottom");
        dropdownRef.current.open();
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
        <View>
            <Dropdown
                ref={dropdownRef}
                mode="auto"
                data={options.map((option, index) => ({ option, index }))}
                valueField="index"
                labelField="text"
                value={options.indexOf(selectedOption)}
                placeholder=""
                inverted={false}
                autoScroll={options.length > MAX_SHORT_LIST_LENGTH}
                dropdownPosition={position}
                maxHeight={MAX_LIST_HEIGHT}
                activeColor={colors.raisedSurface}
                backgroundColor={colors.backdrop}
                flatListProps={{
                    role: "radiogroup",
                    accessibilityLabel: label,
                    persistentScrollbar: true
                }}
                style={StyleSheet.absoluteFill}
                containerStyle={[
                    styles.list,
                    { backgroundColor: colors.surface },
                    insetStyle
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
    list: { borderWidth: 0, borderRadius: RADII.card, overflow: "hidden" }
});

export default DropdownRow;
