/**
 * Returns a file name that ends in the extension of `mimeType`. A provider's own name can
 * lack one. "image/*" and a missing type count as JPEG; decoding does not depend on it.
 */
export const getPhotoName = (mimeType) => {
    const subtype = mimeType?.split("/")[1] ?? "*";
    return `photo.${subtype === "*" ? "jpeg" : subtype}`;
};
