import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import { WallpaperModule } from "../../modules/wallpaper";
import { clock } from "./clock";
import { getPhotoName } from "./photoNames";

const getPhotos = (pickerResult) =>
    (pickerResult?.assets ?? []).map(({ uri, mimeType }) => ({
        uri,
        name: getPhotoName(mimeType)
    }));

export const pickers = {
    /** Resolves to `[{ uri, name }]`, copies in the cache; empty when cancelled. */
    pickPhotos: async () =>
        getPhotos(
            await launchImageLibraryAsync({
                mediaTypes: ["images"],
                allowsMultipleSelection: true,
                orderedSelection: true,
                // Any lower value decodes each photo at full size to compress it.
                quality: 1
            })
        ),

    /** Recovers the selection when Android destroyed the activity behind the picker. */
    getPendingPhotos: async () => getPhotos(await getPendingResultAsync()),

    /** Deletes the picker's cache copies and ignores every other URI. */
    releasePhotos: async (photos) => {
        const cacheUri = Paths.cache.uri;
        for (const { uri } of photos.filter(({ uri }) => uri.startsWith(cacheUri))) {
            const file = new File(uri);
            if (file.exists) file.delete();
        }
    },

    /** Resolves to `{ uri, name }` with a persisted grant, or null when cancelled. */
    pickDirectory: async () => {
        try {
            const directory = await Directory.pickDirectoryAsync();
            // Directory.uri appends a slash, but Android stores the grant without it.
            const uri = directory.uri.replace(/\/$/, "");
            return { uri, name: await WallpaperModule.getDirectoryName(uri) };
        } catch (error) {
            if (error.code === "ERR_PICKER_CANCELLED") return null;
            throw error;
        }
    },

    /** Resolves to `{ uri, name, size }`, or null when cancelled. */
    pickBackupFile: async () => {
        // No type filter: a renamed or forwarded backup can have any MIME type.
        const result = await getDocumentAsync({ copyToCacheDirectory: false });
        if (result.canceled) return null;
        const [{ uri, name, size }] = result.assets;
        return { uri, name, size: size ?? 0 };
    },

    /** Takes and resolves to "HH:mm"; null when cancelled. */
    pickTime: (initialTime) =>
        new Promise((resolve, reject) => {
            const [hours, minutes] = initialTime.split(":").map(Number);
            DateTimePickerAndroid.open({
                mode: "time",
                // A fixed date, because today can lack an hour at a DST change.
                value: new Date(2026, 0, 15, hours, minutes),
                is24Hour: clock.is24Hour(),
                onValueChange: (_event, date) => resolve(format(date, "HH:mm")),
                onDismiss: () => resolve(null),
                onError: reject
            });
        })
};
