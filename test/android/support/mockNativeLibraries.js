// Importing this file replaces the libraries that need a phone. expo-file-system and
// AsyncStorage run against the in-memory versions that their authors publish.

jest.mock("../../../modules/wallpaper", () => {
    const { Directory, File } = require("expo-file-system");
    const findEntry = (uri) =>
        [new Directory(uri), new File(uri)].find(({ exists }) => exists);
    return {
        WallpaperModule: require("./nativeModule").createNativeModule({
            deleteLocalFiles: (uri) => findEntry(uri)?.delete(),
            getDirectoryName: () => "Camera",
            getScreenSize: () => ({ width: 54, height: 120 }),
            isDarkTheme: () => false,
            isDoNotDisturb: () => false,
            isImageTruncated: () => false,
            isLockMonitorRunning: () => true,
            listLocalFiles: (uri) =>
                (findEntry(uri)?.list() ?? []).map((entry) => ({
                    name: entry.name,
                    isDirectory: entry instanceof Directory
                })),
            measureLocalFiles: (uri) => findEntry(uri)?.size ?? 0
        })
    };
});

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock("@react-native-community/datetimepicker", () => ({
    DateTimePickerAndroid: { open: jest.fn() }
}));

jest.mock("expo-background-task", () => ({
    BackgroundTaskResult: { Success: 1 },
    registerTaskAsync: jest.fn(async () => {})
}));

jest.mock("expo-battery", () => ({
    BatteryState: jest.requireActual("expo-battery").BatteryState,
    getBatteryStateAsync: jest.fn(async () => 1),
    isLowPowerModeEnabledAsync: jest.fn(async () => false)
}));

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn() } }));

jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg", WEBP: "webp" }
}));

jest.mock("expo-image-picker", () => ({
    getPendingResultAsync: jest.fn(async () => null),
    launchImageLibraryAsync: jest.fn()
}));

jest.mock("expo-localization", () => ({
    getCalendars: () => [{ uses24hourClock: true }]
}));

jest.mock("expo-media-library", () => ({
    Asset: { create: jest.fn() },
    requestPermissionsAsync: jest.fn()
}));

jest.mock("expo-sharing", () => ({
    clearSharedPayloads: jest.fn(),
    getSharedPayloads: jest.fn(() => []),
    shareAsync: jest.fn()
}));

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

jest.mock("react-native-zip-archive", () => ({
    NO_COMPRESSION: 0,
    listContents: jest.fn(),
    subscribe: jest.fn(() => ({ remove: jest.fn() })),
    unzip: jest.fn(),
    zip: jest.fn()
}));
