import { DESIGN_CATALOG } from "@/designs/catalog";
import { listPaths, writeFileAtomically } from "@/utils/files";
import { THUMBNAILS_DIRECTORY } from "@/utils/paths";

import { getDesignKey } from "./designKey";
import { encodeDesign } from "./encodeDesign";

// Wider is sharper, but at 270 px the median render exceeds the benchmark's 15 ms.
const MAX_THUMBNAIL_WIDTH = 216;
const MIN_COLUMN_COUNT = 3;

/** A thumbnail has the screen's aspect ratio, on which a design's composition depends. */
export const getThumbnailSize = (screenSize) => {
    const width = Math.min(
        Math.round(screenSize.width / MIN_COLUMN_COUNT),
        MAX_THUMBNAIL_WIDTH
    );
    return { width, height: Math.round((width * screenSize.height) / screenSize.width) };
};

/**
 * Stores one file per catalog design. A name holds every input of the render, including
 * the app's version, because a release can change a template.
 */
export const createThumbnailFiles = ({ files, application }, screenSize) => {
    const size = getThumbnailSize(screenSize);
    const prefix = `${application.getVersion()}_${size.width}x${size.height}`;

    const getPath = (design) =>
        `${THUMBNAILS_DIRECTORY}/${prefix}_${getDesignKey(design)}.jpg`;

    /** Deletes the files that match no catalog design, and resolves to the other paths. */
    const removeStaleFiles = async () => {
        const validPaths = new Set(DESIGN_CATALOG.map(getPath));
        const keptPaths = [];
        for (const path of await listPaths(files, THUMBNAILS_DIRECTORY)) {
            if (validPaths.has(path)) keptPaths.push(path);
            else await files.remove(path);
        }
        return keptPaths;
    };

    const writeFile = async (design) =>
        writeFileAtomically(files, getPath(design), encodeDesign(design, size, "jpeg"));

    return { getPath, removeStaleFiles, writeFile };
};
