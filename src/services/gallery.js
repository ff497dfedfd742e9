import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

import { getDocumentUri } from "./documentPaths";

// From this API level an app adds its own media without a permission.
const SCOPED_STORAGE_API_LEVEL = 30;

export const gallery = {
    /** Resolves to "saved", "denied", or "blocked" when Android will not ask again. */
    savePng: async (path) => {
        if (Platform.Version < SCOPED_STORAGE_API_LEVEL) {
            const writeOnly = true;
            const { granted, canAskAgain } = await requestPermissionsAsync(writeOnly);
            if (!granted) return canAskAgain ? "denied" : "blocked";
        }
        await Asset.create(getDocumentUri(path));
        return "saved";
    }
};
