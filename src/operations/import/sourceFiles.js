// A source file is { uri, name }. One from a followed directory also has `size`,
// `modifiedAt` and its relative path as `sourceKey`; a picked one is keyed by content.

// WebP keeps the transparency that these formats can have.
const STORED_FORMATS = new Map([
    ...["jpg", "jpeg", "jpe", "jfif", "heic", "heif"].map((extension) => [
        extension,
        "jpeg"
    ]),
    ...["png", "webp", "gif", "avif"].map((extension) => [extension, "webp"])
]);

const getExtension = (name) => /\.([^.]*)$/.exec(name)?.[1].toLowerCase();

export const hasSupportedExtension = ({ name }) => STORED_FORMATS.has(getExtension(name));

export const getStoredFormat = ({ name }) =>
    STORED_FORMATS.get(getExtension(name)) ?? "webp";

/** A relative path never starts with "/", so the two kinds of key cannot collide. */
export const getChecksumKey = (checksum) => `/${checksum}`;

export const isDirectoryPicture = ({ sourceUri }) => sourceUri !== null;
