import { choosePhotos } from "../../browser/fileTransfer";

const SAMPLE_ALBUMS = [
    { name: "Daylight", sky: "day", seed: 1, screens: ["home"] },
    { name: "Sunsets", sky: "dusk", seed: 2, screens: ["lock"] },
    { name: "Night", sky: "night", seed: 3, screens: [] }
];

/** Adds the sample albums that are missing, and uses them only in an empty app. */
const addSampleAlbums = async (preview) => {
    const albumNames = preview.getState().albums.map(({ name }) => name);
    for (const { name, sky, seed, screens } of SAMPLE_ALBUMS) {
        if (albumNames.includes(name)) continue;
        await preview.addAlbum({
            name,
            photos: await preview.createSamplePhotos({ count: 6, sky, seed }),
            screens: albumNames.length === 0 ? screens : []
        });
    }
};

export const getAppControls = ({ preview, restartApp }) => {
    const { application, sharing } = preview.services;
    const clearData = () => {
        application.clearData();
        return restartApp();
    };

    return [
        { label: "Load sample albums", runAction: () => addSampleAlbums(preview) },
        {
            label: "Share photos in…",
            runAction: async () => sharing.sharePhotosIn(await choosePhotos())
        },
        { label: "Return to app", runAction: preview.resumeApp },
        { label: "Restart app", runAction: restartApp },
        { label: "Clear app data", runAction: clearData }
    ];
};
