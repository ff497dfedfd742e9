import { View } from "react-native";

import RecordedPicture from "@/components/Common/RecordedPicture";
import { useScreenSize } from "@/hooks/useScreenSize";

import DesignImage from "./DesignImage";
import { useDesignPicture } from "./useDesignPicture";
import { useThumbnailCache } from "./useThumbnailCache";

/** Draws the whole of the design's PNG, as large as fits `maxSize` in dp. */
const DesignPreview = ({ design, maxSize }) => {
    const screenSize = useScreenSize();
    const scale = Math.min(
        maxSize.width / screenSize.width,
        maxSize.height / screenSize.height
    );
    const picture = useDesignPicture(design, screenSize, scale);
    const placeholderPath = useThumbnailCache().getStoredPath(design);
    const size = { width: screenSize.width * scale, height: screenSize.height * scale };

    return (
        <View aria-hidden style={size}>
            <DesignImage design={design} path={placeholderPath} />
            {picture && <RecordedPicture picture={picture} {...size} />}
        </View>
    );
};

export default DesignPreview;
