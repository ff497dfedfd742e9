const objectUrls = new WeakMap();

/** Returns a URL that stays the same for the same `bytes`. */
export const getObjectUrl = (bytes) => {
    if (!objectUrls.has(bytes)) {
        objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes])));
    }
    return objectUrls.get(bytes);
};

const readFile = async (file) => ({
    name: file.name,
    bytes: new Uint8Array(await file.arrayBuffer())
});

/** Opens the browser's file chooser, and returns `{ name, bytes }` files. */
export const chooseFiles = async ({ accept, multiple = false }) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept, multiple });
    await new Promise((resolve) => {
        input.onchange = resolve;
        input.oncancel = resolve;
        input.click();
    });
    return Promise.all([...input.files].map(readFile));
};

export const choosePhotos = () => chooseFiles({ accept: "image/*", multiple: true });

export const downloadFile = ({ name, bytes }) => {
    const link = document.createElement("a");
    Object.assign(link, { href: getObjectUrl(bytes), download: name });
    link.click();
};
