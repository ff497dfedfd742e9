import "./support/mockNativeLibraries";

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { BatteryState, getBatteryStateAsync } from "expo-battery";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";
import { subscribe, zip } from "react-native-zip-archive";

import { createDeviceServices } from "@/services";
import { redirectSystemPath } from "@/utils/shareUrl";

import { WallpaperModule } from "../../modules/wallpaper";
import { createFakeServices } from "../support/fakeServices";
import { findCaptures, readAllText } from "./support/projectFiles";

const TREE_URI = "content://com.android.externalstorage.documents/tree/primary%3ADCIM";

const services = createDeviceServices();

const writeCacheFile = (name) => {
    const file = new File(Paths.cache, name);
    file.write("content");
    return file;
};

beforeEach(() => {
    jest.clearAllMocks();
    Paths.document.list().forEach((entry) => entry.delete());
});

describe("stand-ins", () => {
    test("exist for exactly the device services", () => {
        expect(Object.keys(createFakeServices()).sort()).toEqual(
            Object.keys(services).sort()
        );
    });

    test.each(Object.keys(services))("have every function of the %s adapter", (name) => {
        expect(Object.keys(createFakeServices()[name])).toEqual(
            expect.arrayContaining(Object.keys(services[name]))
        );
    });

    test.each(Object.keys(services))("add no %s function that the app calls", (name) => {
        const callPattern = new RegExp(`\\b${name}\\s*\\.(\\w+)\\(`, "g");
        const calledNames = findCaptures(readAllText("src"), callPattern);
        const standInOnlyNames = Object.keys(createFakeServices()[name]).filter(
            (functionName) => !(functionName in services[name])
        );

        expect(
            calledNames.filter((calledName) => standInOnlyNames.includes(calledName))
        ).toEqual([]);
    });
});

describe.each([
    ["adapter", () => services],
    ["stand-in", createFakeServices]
])("%s", (_label, getServices) => {
    test("storage.get returns null for a missing key", async () => {
        const { storage } = getServices();
        await storage.set({ present: "1" });

        expect(await storage.get(["present", "absent"])).toEqual({
            present: "1",
            absent: null
        });
    });

    test("files.writeBytes creates parent directories", async () => {
        const { files } = getServices();

        await files.writeBytes("a/b/c.jpg", new Uint8Array([1, 2]));

        expect([...(await files.readBytes("a/b/c.jpg"))]).toEqual([1, 2]);
    });

    test("files.list returns one level of names and types", async () => {
        const { files } = getServices();
        await files.writeText("a/b/c.txt", "c");
        await files.writeText("a/d e.txt", "d");

        expect(await files.list("a")).toEqual([
            { name: "b", isDirectory: true },
            { name: "d e.txt", isDirectory: false }
        ]);
    });

    test("files.list of an empty path lists the document directory", async () => {
        const { files } = getServices();
        await files.writeText("a.txt", "a");

        expect(await files.list("")).toEqual([{ name: "a.txt", isDirectory: false }]);
    });

    test.each([
        ["list", []],
        ["getSize", 0],
        ["remove", undefined]
    ])("files.%s of an absent path returns %j", async (functionName, expectedResult) => {
        const { files } = getServices();

        expect(await files[functionName]("absent")).toEqual(expectedResult);
    });

    test("files.getSize sums a directory recursively", async () => {
        const { files } = getServices();
        await files.writeText("a/b/c.txt", "123");
        await files.writeText("a/d.txt", "45");

        expect(await files.getSize("a")).toBe(5);
    });

    // Not a directory: there the library's mock differs from its Kotlin, which renames.
    test("files.move renames a file into a new directory", async () => {
        const { files } = getServices();
        await files.writeText("a/c.txt", "c");

        await files.move("a/c.txt", "b/renamed.txt");

        expect(await files.readText("b/renamed.txt")).toBe("c");
    });

    test("files.move rejects an existing targetPath", async () => {
        const { files } = getServices();
        await files.writeText("a/c.txt", "c");
        await files.writeText("b/d.txt", "d");

        await expect(files.move("a", "b")).rejects.toThrow();
    });

    test("files.remove deletes a directory recursively", async () => {
        const { files } = getServices();
        await files.writeText("a/b/c.txt", "c");

        await files.remove("a");

        expect(await files.exists("a/b/c.txt")).toBe(false);
    });
});

test("files.writeBytes rejects when only a part of bytes reaches the disk", async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
        write.call(this, bytes.slice(0, 2));
    });

    await expect(services.files.writeBytes("a.jpg", new Uint8Array(5))).rejects.toThrow(
        "Wrote 2 of 5 bytes"
    );
});

describe("calls that the Kotlin signatures accept", () => {
    test("files.getChecksum hashes in the native module", async () => {
        await services.files.getChecksum("content://media/1");

        expect(WallpaperModule.computeChecksum.mock.calls).toEqual([
            ["content://media/1"]
        ]);
    });

    const widget = {
        isSetUp: false,
        title: "Wallturn",
        subtitle: null,
        hasPrevious: false
    };

    test.each([
        [
            "wallpaper",
            "setWallpaper",
            ["lock", "a.jpg", { crossfade: true }],
            "setWallpaper"
        ],
        ["wallpaper", "setAlarm", [{ time: 1, allowWhileIdle: true }], "setAlarm"],
        ["wallpaper", "setAlarm", [null], "cancelAlarm"],
        ["wallpaper", "setLockMonitorEnabled", [true], "setLockMonitorEnabled"],
        [
            "wallpaper",
            "setShortcuts",
            [[{ modeId: null, label: "Normal" }]],
            "setShortcuts"
        ],
        ["wallpaper", "updateWidget", [{ ...widget, path: null }], "updateWidget"],
        ["wallpaper", "requestLiveWallpaper", [], "requestLiveWallpaper"],
        ["wallpaper", "registerBackgroundTasks", [], "registerTriggerTask"],
        ["directories", "list", [TREE_URI, null], "listDirectory"],
        ["directories", "release", [TREE_URI], "releaseDirectory"],
        ["files", "copyToDirectory", ["a.zip", TREE_URI, "b.zip"], "copyToDirectory"]
    ])("%s.%s with %j calls %s", async (serviceName, functionName, args, nativeName) => {
        await services[serviceName][functionName](...args);

        expect(WallpaperModule[nativeName]).toHaveBeenCalledTimes(1);
    });
});

test.each([
    ["UNKNOWN", false],
    ["UNPLUGGED", false],
    ["CHARGING", true],
    ["FULL", true],
    ["NOT_CHARGING", true]
])("wallpaper.isCharging maps BatteryState.%s to %s", async (stateName, expected) => {
    getBatteryStateAsync.mockResolvedValueOnce(BatteryState[stateName]);

    expect(await services.wallpaper.isCharging()).toBe(expected);
});

describe("images", () => {
    const maxSize = { maxWidth: 100, maxHeight: 100 };

    const decodeImage = (nativeSize) => {
        Image.loadAsync.mockResolvedValueOnce({ ...nativeSize, release: jest.fn() });
        return services.images.decode(`${TREE_URI}/document/1`, maxSize);
    };

    const mockManipulator = (saveAsync) => {
        const resizedImage = { saveAsync, release: jest.fn() };
        const context = {
            resize: jest.fn(),
            renderAsync: async () => resizedImage,
            release: jest.fn()
        };
        ImageManipulator.manipulate.mockReturnValueOnce(context);
        return { context, resizedImage };
    };

    test("decode rejects a truncated file", async () => {
        WallpaperModule.isImageTruncated.mockResolvedValueOnce(true);

        await expect(services.images.decode("file:///a.jpg", maxSize)).rejects.toThrow(
            "ends early"
        );
    });

    test.each([
        [
            { width: 40, height: 20 },
            { width: 40, height: 20 }
        ],
        [
            { width: 400, height: 200 },
            { width: 100, height: 50 }
        ]
    ])("decode reports a %j bitmap as %j", async (nativeSize, expectedSize) => {
        expect(await decodeImage(nativeSize)).toMatchObject(expectedSize);
    });

    test("save moves the encoded file from the cache to path", async () => {
        const image = await decodeImage({ width: 40, height: 20 });
        mockManipulator(async () => writeCacheFile("encoded.jpg"));

        await image.save("pictures/a/b.jpg", { format: "jpeg" });

        expect(await services.files.readText("pictures/a/b.jpg")).toBe("content");
    });

    test("save releases its native objects when encoding fails", async () => {
        const image = await decodeImage({ width: 40, height: 20 });
        const { context, resizedImage } = mockManipulator(() =>
            Promise.reject(new Error())
        );

        await expect(image.save("b.jpg", { format: "jpeg" })).rejects.toThrow();

        expect(context.release).toHaveBeenCalled();
        expect(resizedImage.release).toHaveBeenCalled();
    });
});

describe("pickers", () => {
    test("pickPhotos names a photo after its MIME type", async () => {
        const assets = [
            { uri: "file:///a.jpeg", mimeType: "image/heic", fileName: "12" }
        ];
        launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });

        expect(await services.pickers.pickPhotos()).toEqual([
            { uri: "file:///a.jpeg", name: "photo.heic" }
        ]);
    });

    test("pickPhotos returns no photos when cancelled", async () => {
        launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

        expect(await services.pickers.pickPhotos()).toEqual([]);
    });

    test("releasePhotos deletes only files in the cache", async () => {
        await services.files.writeText("original.jpg", "content");
        const photos = [
            writeCacheFile("copy.jpg"),
            new File(Paths.document, "original.jpg")
        ];

        await services.pickers.releasePhotos(photos);

        expect(photos.map(({ exists }) => exists)).toEqual([false, true]);
    });

    test("pickDirectory returns the URI of the grant, without a trailing slash", async () => {
        jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue({
            uri: `${TREE_URI}/`
        });

        expect(await services.pickers.pickDirectory()).toEqual({
            uri: TREE_URI,
            name: "Camera"
        });
    });

    test("pickDirectory returns null when cancelled", async () => {
        const error = Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" });
        jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(error);

        expect(await services.pickers.pickDirectory()).toBeNull();
    });

    test("pickBackupFile does not copy the file on the main thread", async () => {
        getDocumentAsync.mockResolvedValueOnce({ canceled: true });

        await services.pickers.pickBackupFile();

        expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    });

    test("pickTime returns the initial time when it is confirmed unchanged", async () => {
        DateTimePickerAndroid.open.mockImplementationOnce(({ value, onValueChange }) =>
            onValueChange({}, value)
        );

        expect(await services.pickers.pickTime("02:05")).toBe("02:05");
    });
});

describe("archive", () => {
    test("zip passes decoded file system paths", async () => {
        await services.archive.zip(["pictures"], "temporary/My backup.zip");

        expect(zip).toHaveBeenCalledWith(
            ["/mock/document/pictures"],
            "/mock/document/temporary/My backup.zip",
            0
        );
    });

    test("zip removes its progress listener when it fails", async () => {
        zip.mockRejectedValueOnce(new Error("ENOSPC"));

        await expect(services.archive.zip(["pictures"], "a.zip")).rejects.toThrow(
            "ENOSPC"
        );

        expect(subscribe.mock.results[0].value.remove).toHaveBeenCalled();
    });
});

test.each([
    [30, undefined, "saved"],
    [29, { granted: true, canAskAgain: true }, "saved"],
    [29, { granted: false, canAskAgain: true }, "denied"],
    [29, { granted: false, canAskAgain: false }, "blocked"]
])(
    "gallery.savePng on API %i with %j returns %s",
    async (apiLevel, response, expected) => {
        jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
        requestPermissionsAsync.mockResolvedValue(response);

        expect(await services.gallery.savePng("design.png")).toBe(expected);
        expect(Asset.create).toHaveBeenCalledTimes(expected === "saved" ? 1 : 0);
    }
);

describe("incoming shares", () => {
    test("takeSharedPhotos returns only images with a content URI", async () => {
        getSharedPayloads.mockReturnValueOnce([
            { shareType: "image", value: "content://media/1", mimeType: "image/*" },
            { shareType: "image", value: "file:///private.png", mimeType: "image/png" },
            { shareType: "video", value: "content://media/2", mimeType: "video/mp4" }
        ]);

        expect(await services.sharing.takeSharedPhotos()).toEqual([
            { uri: "content://media/1", name: "photo.jpeg" }
        ]);
    });

    test("takeSharedPhotos clears the share", async () => {
        await services.sharing.takeSharedPhotos();

        expect(clearSharedPayloads).toHaveBeenCalled();
    });

    test.each([
        ["wallturn://expo-sharing", true, "/"],
        ["wallturn://expo-sharing", false, null],
        ["wallturn://schedule", false, "wallturn://schedule"]
    ])("redirectSystemPath maps %s (initial: %s) to %s", (path, initial, expected) => {
        expect(redirectSystemPath({ path, initial })).toBe(expected);
    });
});
