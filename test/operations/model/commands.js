import { minutesToMilliseconds } from "date-fns";

import { createAlbum, deleteAlbum, updateAlbum } from "@/operations/albums";
import { applyRestore } from "@/operations/backup/applyRestore";
import { shareBackup } from "@/operations/backup/createBackup";
import { stageRestore } from "@/operations/backup/stageRestore";
import { importPhotos } from "@/operations/import/importPhotos";
import { rescanAlbum } from "@/operations/import/rescan";
import { cancelImport } from "@/operations/import/runImport";
import { leaveApp, resumeApp } from "@/operations/lifecycle";
import { deleteMode, moveMode, saveMode } from "@/operations/modes";
import {
    removePictures,
    savePictureCrop,
    setPictureStarred
} from "@/operations/pictures";
import { chooseSource, updateScreen, updateSettings } from "@/operations/schedule";
import { deleteTimeRule, moveTimeRule, saveTimeRule } from "@/operations/timeRules";
import {
    retryChange,
    setPictureNow,
    showNextPicture,
    showPreviousPicture
} from "@/operations/wallpaper/manualChanges";
import { selectAllPictures } from "@/state/selectors/pictures";
import { SCREENS } from "@/utils/screens";

import { TEST_CROP } from "../../support/backups";
import { createPhoto, createTruncatedPhoto } from "../../support/photos";

const DIRECTORY_NAMES = ["Camera", "Saved"];
const CLOCK_TIMES = ["00:00", "06:00", "12:30", "14:00", "22:00"];
const DEVICE_FLAGS = ["isCharging", "isBatterySaver", "isDoNotDisturb", "isDarkTheme"];
const SCREEN_CHANGES = [
    { trigger: "timer", intervalMin: 15 },
    { trigger: "timer", intervalMin: 1440 },
    { trigger: "onLock" },
    { paused: true },
    { paused: false },
    { paused: false },
    { darken: 30 },
    { darken: 0, defaultFit: "blurFit" }
];

const PHOTOS = [
    ...Array.from({ length: 11 }, () => createPhoto({ width: 9, height: 20 })),
    createTruncatedPhoto()
];

/**
 * Returns the commands by name, with random arguments drawn from `state`. A command
 * returns a thunk, or null when it has no target. `state` may be outdated by the time
 * that the thunk runs, as it is for a screen that stays open.
 */
export const createCommands = ({ state, services, sampleItem }) => {
    const { clock, directories, pickers, sharing, wallpaper } = services;
    const screen = sampleItem(SCREENS);
    const screens = sampleItem([[screen], SCREENS]);
    const albumId = sampleItem(state.albums)?.id;
    const picture = sampleItem(selectAllPictures(state));
    const pictureId = picture?.id;
    const ruleId = sampleItem(state.timeRules)?.id;
    const modeId = sampleItem(state.modes).id;
    const order = sampleItem(["shuffle", "sequential"]);
    const offset = sampleItem([-1, 1]);
    const isOn = sampleItem([true, false]);
    const directoryName = sampleItem(DIRECTORY_NAMES);
    const photos = [sampleItem(PHOTOS), sampleItem(PHOTOS), sampleItem(PHOTOS)];
    const backupFile = sampleItem(sharing.getSharedFiles());
    const sampleDirectory = () => (isOn ? directories.grantAccess(directoryName) : null);

    const restoreBackup = async (dispatch) => {
        pickers.queueBackupFile(backupFile);
        const file = await pickers.pickBackupFile();
        await dispatch(applyRestore(await dispatch(stageRestore({ file }))));
    };

    return {
        createAlbum: () =>
            createAlbum({ name: "A", order, directory: sampleDirectory() }),
        changeOrder: () => albumId && updateAlbum({ albumId, order }),
        changeDirectory: () =>
            albumId && updateAlbum({ albumId, directory: sampleDirectory() }),
        deleteAlbum: () => albumId && deleteAlbum(albumId),
        importPhotos: () =>
            albumId && importPhotos({ albumId, photos: pickers.cachePhotos(photos) }),
        rescanAlbum: () => albumId && rescanAlbum(albumId),
        cancelImport: () => albumId && cancelImport(albumId),
        starPicture: () => pictureId && setPictureStarred({ pictureId, starred: isOn }),
        cropPicture: () =>
            pictureId &&
            savePictureCrop({ pictureId, screen, crop: isOn ? TEST_CROP : null }),
        removePicture: () =>
            pictureId &&
            removePictures({ albumId: picture.albumId, pictureIds: [pictureId] }),

        chooseAlbum: () => chooseSource({ screens, albumId }),
        choosePicture: () => chooseSource({ screens, pictureId }),
        updateScreen: () => updateScreen({ screen, changes: sampleItem(SCREEN_CHANGES) }),
        setMirror: () => updateScreen({ screen: "lock", changes: { mirrorHome: isOn } }),
        updateSettings: () => updateSettings({ pauseOnBatterySaver: isOn }),
        addRule: () =>
            saveTimeRule({
                screen,
                albumId,
                start: sampleItem(CLOCK_TIMES),
                end: sampleItem(CLOCK_TIMES),
                weekdays: sampleItem([1, 62, 127])
            }),
        moveRule: () => ruleId && moveTimeRule({ ruleId, offset }),
        deleteRule: () => ruleId && deleteTimeRule(ruleId),
        saveMode: () =>
            albumId &&
            saveMode({
                id: isOn ? modeId : undefined,
                name: "M",
                enabled: true,
                [`${screen}AlbumId`]: albumId
            }),
        moveMode: () => moveMode({ modeId, offset }),
        deleteMode: () => deleteMode(modeId),

        showNext: () => showNextPicture(screen),
        showPrevious: () => showPreviousPicture(screen),
        setNow: () => pictureId && setPictureNow({ pictureId, screens }),
        retryChange: () => retryChange(screen),
        backUp: () => shareBackup({}),
        restore: () => backupFile && restoreBackup,
        resumeApp,
        leaveApp,

        lockScreen: () => wallpaper.lockScreen,
        tapWidget: () => () => wallpaper.fireTrigger(isOn ? "next" : "previous"),
        tapShortcut: () => () =>
            wallpaper.fireTrigger("mode", { modeId: isOn ? modeId : null }),
        changeDevice: () => () =>
            wallpaper.changeDeviceState({ [sampleItem(DEVICE_FLAGS)]: isOn }),
        changeScreenSize: () => () => {
            wallpaper.setDeviceState({
                screenSize: { width: isOn ? 9 : 12, height: 20 }
            });
            return wallpaper.fireTrigger("periodic");
        },
        changeTime: () => () => {
            clock.advance(minutesToMilliseconds(sampleItem([-90, 20, 200, 700])));
            return wallpaper.fireTrigger("periodic");
        },
        addDirectoryFiles: () => () => directories.addFiles(directoryName, photos),
        revokeAccess: () => () => directories.revokeAccess(directoryName)
    };
};
