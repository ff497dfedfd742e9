import { createStandIns } from "../services";
import { downloadFile, getObjectUrl } from "./fileTransfer";
import { decodeImage } from "./imageCodec";
import { createSamplePhotos } from "./samplePhotos";
import { CAMERA_DIRECTORY, systemDialogs } from "./systemDialogs";

// An image that fails to load, as a missing file does on the phone.
const MISSING_FILE_URL = "data:image/jpeg;base64,";

/** The stand-ins, with the browser's decoder, file chooser and downloads. */
export const createBrowserServices = ({
    getTable,
    screenSize = { width: 1080, height: 2400 },
    clockOffsetMs = 0
}) => {
    const chooseDirectory = async () => {
        const { directories } = services;
        if (directories.getFiles(CAMERA_DIRECTORY).length === 0) {
            directories.addFiles(
                CAMERA_DIRECTORY,
                await createSamplePhotos({ count: 4 })
            );
        }
        return systemDialogs.pickDirectory();
    };

    const services = createStandIns({
        getTable,
        getBaseTime: () => Date.now() + clockOffsetMs,
        seed: Date.now(),
        screenSize,
        decodeImage,
        dialogs: { ...systemDialogs, pickDirectory: chooseDirectory },
        getDisplayUri: (_uri, entry) =>
            entry ? getObjectUrl(entry.bytes) : MISSING_FILE_URL,
        onExport: downloadFile
    });
    return services;
};
