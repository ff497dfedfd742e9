const getParentUri = (uri) => uri.slice(0, Math.max(0, uri.lastIndexOf("/")));

/** Tracks each directory's children, so that a lookup does not scan the whole disk. */
export const createDirectoryIndex = (fileUris) => {
    const childUrisByParent = new Map();

    const addUri = (uri) => {
        const parentUri = getParentUri(uri);
        if (!childUrisByParent.has(parentUri)) {
            childUrisByParent.set(parentUri, new Set());
            if (parentUri !== "") addUri(parentUri);
        }
        childUrisByParent.get(parentUri).add(uri);
    };

    const removeUri = (uri) => {
        const parentUri = getParentUri(uri);
        const siblingUris = childUrisByParent.get(parentUri);
        siblingUris.delete(uri);
        if (siblingUris.size > 0) return;
        childUrisByParent.delete(parentUri);
        if (parentUri !== "") removeUri(parentUri);
    };

    const getChildUris = (directoryUri) => [
        ...(childUrisByParent.get(directoryUri.replace(/\/$/, "")) ?? [])
    ];

    for (const uri of fileUris) addUri(uri);
    return { addUri, removeUri, getChildUris };
};
