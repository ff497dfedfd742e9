import { version } from "../../package.json";
import { createArchive } from "./archive";
import { createClock } from "./clock";
import { createDirectories } from "./directories";
import { createDisk } from "./disk";
import { createFiles } from "./files";
import { createGallery } from "./gallery";
import { createImages } from "./images";
import { createPickers } from "./pickers";
import { createRandom } from "./random";
import { createSharing } from "./sharing";
import { createStorage } from "./storage";
import { createWallpaper } from "./wallpaper";

/**
 * Builds a stand-in for each device service. Besides the service's own functions, each
 * has controls for the simulator and for tests. `getTable(name)` returns the Map that
 * holds one kind of the phone's data, and so decides whether that data is persistent.
 */
export const createStandIns = ({
    getTable,
    getBaseTime,
    seed,
    screenSize,
    decodeImage,
    documentUri = "file:///documents/",
    dialogs = {},
    getDisplayUri = (uri) => uri,
    onExport = () => {}
}) => {
    const rows = getTable("storage");
    const grants = getTable("grants");
    const clock = createClock({ getBaseTime, settings: getTable("clock") });
    const disk = createDisk({ entries: getTable("files"), clock });
    const files = createFiles({ disk, documentUri, getDisplayUri, onExport });
    const directories = createDirectories({ disk, grants });
    const pickers = createPickers({ disk, directories, dialogs, getDisplayUri });
    const device = getTable("device");
    const wallpaper = createWallpaper({
        disk,
        files,
        clock,
        device,
        screenSize,
        dialogs
    });

    /** Does what Android's "Clear storage" does. The app must be started again. */
    const clearData = () => {
        disk.removeFiles(documentUri);
        rows.clear();
        grants.clear();
        wallpaper.setDeviceState({
            alarm: null,
            shortcuts: [],
            widget: null,
            areTasksRegistered: false,
            isLockMonitorRunning: false
        });
    };

    return {
        application: { getVersion: () => version, clearData },
        archive: createArchive({ disk, files }),
        clock,
        directories,
        files,
        gallery: createGallery({ disk, files }),
        images: createImages({ disk, files, decodeImage }),
        pickers,
        random: createRandom(seed),
        sharing: createSharing({ disk, files, pickers, onExport }),
        storage: createStorage(rows),
        wallpaper
    };
};
