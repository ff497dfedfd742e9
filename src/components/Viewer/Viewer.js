import { Fragment, useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import DarkTheme from "@/components/Common/DarkTheme";
import Screen from "@/components/Common/Screen";
import { useLayoutSize } from "@/hooks/useLayoutSize";

import PageGallery from "./PageGallery";
import ViewerControls from "./ViewerControls";
import { PageRendererContext } from "./ViewerPage";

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
    const [startIndex] = useState(Math.max(0, initialIndex));
    const [galleryIndex, setGalleryIndex] = useState(startIndex);
    const [areControlsVisible, setAreControlsVisible] = useState(true);
    const [isZoomed, setIsZoomed] = useState(false);

    const index = Math.min(galleryIndex, items.length - 1);
    const item = items[index];
    const title = getTitle(item);

    // Removing the last item leaves the gallery past the end.
    useEffect(() => {
        if (index !== galleryIndex) galleryRef.current.setIndex(index);
    }, [index, galleryIndex]);

    const toggleControls = useCallback(
        () => setAreControlsVisible((value) => !value),
        []
    );
    const changeZoom = useCallback((value) => {
        setIsZoomed(value);
        setAreControlsVisible(!value);
    }, []);
    const showPage = (pageIndex) => {
        setGalleryIndex(pageIndex);
        galleryRef.current.setIndex(pageIndex);
    };
    const renderPageAt = (pageIndex) => (
        <Fragment key={getItemKey(items[pageIndex])}>
            {renderPage(items[pageIndex], pageSize, {
                isZoomed: isZoomed && pageIndex === index,
                areControlsVisible
            })}
        </Fragment>
    );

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
                    <PageRendererContext value={renderPageAt}>
                        <PageGallery
                            ref={galleryRef}
                            pageCount={items.length}
                            initialIndex={startIndex}
                            onIndexChange={setGalleryIndex}
                            onTap={toggleControls}
                            onZoomChange={changeZoom}
                        />
                    </PageRendererContext>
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
