import { useRouter } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useGoBack } from "@/hooks/useGoBack";
import { useOperation } from "@/hooks/useOperation";
import { createAlbum, updateAlbum } from "@/operations/albums";
import { importPhotos } from "@/operations/import/importPhotos";
import { rescanAlbum } from "@/operations/import/rescan";

/** Returns updateAlbum's `directory`: null follows none, undefined keeps the current one. */
const getDirectory = ({ source, directory }) =>
    source === "picked" ? null : (directory ?? undefined);

/**
 * `saveDraft(draft, leaveScreen)` stores the album, imports its pictures and shows it.
 * `savedAlbumId` is set once the album is stored, while picked photos are still copied.
 */
export const useAlbumSave = ({ album, onImport }) => {
    const router = useRouter();
    const goBack = useGoBack();
    const runOperation = useOperation();
    const [isSaving, setIsSaving] = useState(false);
    const [savedAlbumId, setSavedAlbumId] = useState(null);

    const saveDraft = async (draft, leaveScreen) => {
        Keyboard.dismiss();
        setIsSaving(true);
        const fields = {
            name: draft.name,
            order: draft.order,
            directory: getDirectory(draft)
        };
        const { ok, value } = await runOperation(
            album ? updateAlbum({ albumId: album.id, ...fields }) : createAlbum(fields)
        );
        if (!ok) return setIsSaving(false);

        const albumId = album?.id ?? value;
        setSavedAlbumId(albumId);
        if (fields.directory) {
            // A directory can take many minutes, so the album screen shows its progress.
            runOperation(rescanAlbum(albumId));
        } else if (draft.source === "picked" && draft.photos.length > 0) {
            onImport();
            await runOperation(importPhotos({ albumId, photos: draft.photos }));
        }

        leaveScreen(album ? goBack : () => router.replace(`/albums/${albumId}`));
    };

    return { saveDraft, isSaving, savedAlbumId };
};
