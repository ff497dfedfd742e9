import { useCallback, useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";

import DarkTheme from "@/components/Common/DarkTheme";
import Screen from "@/components/Common/Screen";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { SPACING } from "@/theme/tokens";

import ViewerControls from "./ViewerControls";

const MOUNTED_PAGE_COUNT = 3;
// A double tap zooms to this scale.
const MAX_ZOOM = 4;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/**
 * A full-screen carousel of one or more `items`. `renderPage(item, pageSize, pageState)`
 * gets `{ isZoomed, areControlsVisible }` as its state. An action is
 * `{ icon, label, onPress, isSelected, disabled }`. Children are sheets and dialogs.
 */
const Viewer = ({
    items,
    initialIndex = 0,
    getItemKey,
    getTitle,
    getActions,
    getHeaderActions,
    renderPage,
    renderBackdrop,
    children
}) => {
    const galleryRef = useRef(null);
    const { width, height } = useWindowDimensions();
    const [pageSize, onLayout] = useLayoutSize({ width, height });
    const [galleryIndex, setGalleryIndex] = useState(Math.max(0, initialIndex));
    const [areControlsVisible, setAreControlsVisible] = useState(true);
    const [isZoomed, setIsZoomed] = useState(false);

    const index = Math.min(galleryIndex, items.length - 1);
    const item = items[index];
    const title = getTitle(item);

    const toggleControls = useCallback(
        () => setAreControlsVisible((value) => !value),
        []
    );
    const changeZoom = (value) => {
        setIsZoomed(value);
        setAreControlsVisible(!value);
    };
    const showPage = (pageIndex) => {
        setGalleryIndex(pageIndex);
        galleryRef.current.setIndex(pageIndex);
    };
    const renderItem = (pageItem, pageIndex) =>
        renderPage(pageItem, pageSize, {
            isZoomed: isZoomed && pageIndex === index,
            areControlsVisible
        });

    return (
        <DarkTheme>
            <Screen>
                {renderBackdrop?.(item)}
                <View
                    accessible
                    role="img"
                    aria-label={`${title}, picture ${index + 1} of ${items.length}`}
                    accessibilityHint="Shows or hides the controls"
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={toggleControls}
                    onLayout={onLayout}
                    style={styles.pages}
                >
                    <Gallery
                        // The gallery reads its index only when it mounts.
                        key={items.length}
                        ref={galleryRef}
                        data={items}
                        initialIndex={index}
                        keyExtractor={getItemKey}
                        renderItem={renderItem}
                        windowSize={MOUNTED_PAGE_COUNT}
                        maxScale={MAX_ZOOM}
                        gap={SPACING.lg}
                        tapOnEdgeToItem={false}
                        onIndexChange={setGalleryIndex}
                        onTap={toggleControls}
                        onZoomBegin={() => changeZoom(true)}
                        onZoomEnd={() => changeZoom(false)}
                    />
                </View>
                {areControlsVisible && (
                    <ViewerControls
                        title={title}
                        index={index}
                        pageCount={items.length}
                        actions={getActions(item)}
                        headerActions={getHeaderActions?.(item)}
                        onIndexChange={showPage}
                    />
                )}
            </Screen>
            {children}
        </DarkTheme>
    );
};

const styles = StyleSheet.create({
    // The stacking context keeps the gallery's gesture layer under the controls.
    pages: { flex: 1, zIndex: 0 }
});

export default Viewer;
