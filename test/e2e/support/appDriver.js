import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";

const getPhotoPaths = (directory) =>
    readdirSync(directory)
        .filter((name) => /\.(jpe?g|png|webp)$/i.test(name))
        .map((name) => path.join(directory, name));

/** Drives the preview's app and stand-ins through `window.preview`. */
export const createAppDriver = ({ page, photoDirectory }) => {
    const photoPaths = photoDirectory ? getPhotoPaths(photoDirectory) : [];
    let photoCount = 0;

    const callPreview = (name, ...args) =>
        page.evaluate(([name, args]) => window.preview[name](...args), [name, args]);

    const waitUntilHydrated = () =>
        page.waitForFunction(
            () =>
                window.preview &&
                window.preview.getState().session.hydration !== "loading"
        );

    // A suffix keeps a photo that is used twice from counting as a duplicate.
    const readPhoto = (index) => {
        const photoPath = photoPaths[index % photoPaths.length];
        const bytes = Buffer.concat([readFileSync(photoPath), Buffer.from(`${index}`)]);
        return {
            name: `${index}${path.extname(photoPath)}`,
            bytes: new Uint8Array(bytes)
        };
    };

    /** Returns distinct `{ name, bytes }` photos. `options` are createSamplePhotos'. */
    const createPhotos = async (count, options) => {
        const firstIndex = photoCount;
        photoCount += count;
        if (photoPaths.length > 0) {
            return Array.from({ length: count }, (_, index) =>
                readPhoto(firstIndex + index)
            );
        }
        const defaults = { count, seed: firstIndex + 1, width: 540, height: 960 };
        return callPreview("createSamplePhotos", { ...defaults, ...options });
    };

    /** Takes the options of dev/addAlbum.js, and returns `{ albumId, pictureIds }`. */
    const addAlbum = async ({ pictureCount = 0, sky, photos, ...options }) => {
        const albumId = await callPreview("addAlbum", {
            ...options,
            photos: photos ?? (await createPhotos(pictureCount, { sky }))
        });
        const { pictures } = await callPreview("getState");
        return {
            albumId,
            pictureIds: (pictures[albumId] ?? []).flat().map(({ id }) => id)
        };
    };

    const navigate = (route) => callPreview("navigate", route);

    /** Loads the app, adds `albums`, and navigates from the Albums tab to `route`. */
    const open = async ({ route = "/", albums = [] } = {}) => {
        await page.goto("/");
        await waitUntilHydrated();
        await page.getByRole("tab").first().waitFor();
        const addedAlbums = [];
        for (const album of albums) {
            addedAlbums.push(await addAlbum(album));
        }
        if (route !== "/") {
            await navigate(typeof route === "function" ? route(addedAlbums) : route);
        }
        return addedAlbums;
    };

    const reload = async () => {
        await callPreview("flushWrites");
        await page.reload();
        await waitUntilHydrated();
    };

    /** Calls a stand-in's function or control, such as "wallpaper.lockScreen". */
    const callService = (callName, ...args) =>
        page.evaluate(
            ([[serviceName, name], args]) =>
                window.preview.services[serviceName][name](...args),
            [callName.split("."), args]
        );

    return {
        open,
        reload,
        navigate,
        addAlbum,
        createPhotos,
        callService,
        dispatch: (name, ...args) => callPreview("dispatch", name, ...args),
        getState: () => callPreview("getState"),
        /** Starts the app again with a new store, without loading the page. */
        relaunch: () => callPreview("launchApp"),
        /** Does what a return from the background does. */
        resume: () => callPreview("resumeApp")
    };
};
