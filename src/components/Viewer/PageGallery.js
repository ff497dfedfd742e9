import { range } from "es-toolkit";
import { memo } from "react";
import { Gallery } from "react-native-zoom-toolkit";

import { SPACING } from "@/theme/tokens";

import ViewerPage from "./ViewerPage";

const MOUNTED_PAGE_COUNT = 3;
// A double tap zooms to this scale.
const MAX_ZOOM = 4;

const renderItem = (index) => <ViewerPage index={index} />;

/**
 * Swipes and zooms `pageCount` pages. Gallery resets its zoom whenever it renders, so
 * every prop must be stable, and the pages get their content through a context.
 */
const PageGallery = ({ pageCount, onZoomChange, ...props }) => (
    <Gallery
        data={range(pageCount)}
        renderItem={renderItem}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_ZOOM}
        gap={SPACING.lg}
        tapOnEdgeToItem={false}
        onZoomBegin={() => onZoomChange(true)}
        onZoomEnd={() => onZoomChange(false)}
        {...props}
    />
);

export default memo(PageGallery);
