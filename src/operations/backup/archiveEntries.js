import { PICTURES_DIRECTORY } from "@/utils/paths";

import { BackupError } from "./BackupError";

// An entry is a file in a zip, as { path, size }.

export const MANIFEST_NAME = "manifest.json";

// Over twice the manifest of a full library. It is read into memory as one string.
const MAX_MANIFEST_BYTES = 128 * 1000 * 1000;

/** Some Windows tools write backslashes into a zip. */
export const normalizePath = (path) => path.replaceAll("\\", "/");

export const isUnsafePath = (path) =>
    /^(\/|[a-z]+:)|(^|\/)\.\.(\/|$)/i.test(normalizePath(path));

/** Returns the path, relative to the manifest, of a picture's file or directory. */
export const getArchivePath = (localPath) =>
    localPath.slice(PICTURES_DIRECTORY.length + 1);

/** Returns the manifest's entry, which may be inside wrapping directories. */
export const findManifestEntry = (entries) => {
    const unsafeEntry = entries.find(({ path }) => isUnsafePath(path));
    if (unsafeEntry) throw new BackupError("unsafePath", unsafeEntry);

    const manifestEntries = entries.filter(
        ({ path }) => normalizePath(path).split("/").at(-1) === MANIFEST_NAME
    );
    if (manifestEntries.length !== 1) {
        throw new BackupError("notBackup", { manifestCount: manifestEntries.length });
    }
    const [manifestEntry] = manifestEntries;
    if (manifestEntry.size > MAX_MANIFEST_BYTES) {
        throw new BackupError("tooLarge", manifestEntry);
    }
    return manifestEntry;
};

/**
 * Throws unless every picture has a non-empty entry below `rootPrefix`. Returns the paths
 * of the other entries, such as a file manager's hidden files.
 */
export const matchPictureEntries = ({ entries, pictures, rootPrefix }) => {
    const sizes = new Map(entries.map(({ path, size }) => [normalizePath(path), size]));
    const picturePaths = new Set(
        pictures.map(({ localPath }) => rootPrefix + getArchivePath(localPath))
    );
    const missingCount = [...picturePaths].filter((path) => !sizes.get(path)).length;
    if (missingCount > 0) throw new BackupError("missingPictures", { missingCount });
    return [...sizes.keys()].filter((path) => !picturePaths.has(path));
};
