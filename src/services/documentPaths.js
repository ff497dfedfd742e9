import { File, Paths } from "expo-file-system";

let documentUri;

/** Returns the file:// URI of `path`, which is relative to the document directory. */
export const getDocumentUri = (path) => {
    // Each read of Paths.document allocates a native object, and grids call this per cell.
    documentUri ??= Paths.document.uri;
    return Paths.join(documentUri, path);
};

/** Creates the parent directories of `path` and returns its file:// URI. */
export const prepareTargetUri = (path) => {
    const uri = getDocumentUri(path);
    new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
    return uri;
};
