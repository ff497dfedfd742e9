import { clearSharedPayloads, getSharedPayloads, shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import { isShareUrl } from "@/utils/shareUrl";

import { getDocumentUri } from "./documentPaths";
import { getPhotoName } from "./photoNames";

// A file:// URI from another app could name one of this app's private files.
const isSharedPhoto = ({ shareType, value }) =>
    shareType === "image" && value.startsWith("content://");

export const sharing = {
    shareFile: async (path) => shareAsync(getDocumentUri(path)),

    /** Resolves to `[{ uri, name }]` once per share. The URIs last as long as the activity. */
    takeSharedPhotos: async () => {
        const payloads = getSharedPayloads();
        clearSharedPayloads();
        return payloads
            .filter(isSharedPhoto)
            .map(({ value, mimeType }) => ({ uri: value, name: getPhotoName(mimeType) }));
    },

    /** Calls `handler` when a share reaches the running app. Returns an unsubscribe. */
    onShare: (handler) => {
        const subscription = Linking.addEventListener("url", ({ url }) => {
            if (isShareUrl(url)) handler();
        });
        return () => subscription.remove();
    }
};
