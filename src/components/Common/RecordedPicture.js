import { SkiaPictureView } from "@shopify/react-native-skia";
import { memo } from "react";

/**
 * Draws an SkPicture at `width` by `height` dp. SkiaPictureView takes its own reference
 * during the commit; Canvas reads it later, possibly after `picture` is disposed.
 */
const RecordedPicture = ({ picture, width, height }) => (
    <SkiaPictureView
        testID="recorded-picture"
        picture={picture}
        style={{ width, height, pointerEvents: "none" }}
    />
);

// SkiaPictureView redraws on the main thread at every render, even with the same picture.
export default memo(RecordedPicture);
