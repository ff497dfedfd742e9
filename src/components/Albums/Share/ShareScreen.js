import { useRouter } from "expo-router";
import { useContext, useEffect, useEffectEvent, useRef } from "react";

import AlbumChoices from "@/components/Common/AlbumChoices";
import EmptyState from "@/components/Common/EmptyState";
import Header from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";
import SectionHeader from "@/components/Common/SectionHeader";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { importPhotos } from "@/operations/import/importPhotos";
import { logError } from "@/utils/errors";
import { formatCount } from "@/utils/format";

import PhotoStrip from "../PhotoStrip";
import { IncomingPhotosContext } from "./IncomingPhotosProvider";

const ShareScreen = () => {
    const router = useRouter();
    const runOperation = useOperation();
    const { pickers } = useServices();
    const { photos, clearPhotos } = useContext(IncomingPhotosContext);
    const isImportStartedRef = useRef(false);

    const onClose = useEffectEvent(() => {
        if (!isImportStartedRef.current) pickers.releasePhotos(photos).catch(logError);
        clearPhotos();
    });
    useEffect(() => () => onClose(), []);

    const addToAlbum = (albumId) => {
        if (isImportStartedRef.current) return;
        isImportStartedRef.current = true;
        runOperation(importPhotos({ albumId, photos }));
        router.replace(`/albums/${albumId}`);
    };

    if (photos.length === 0) {
        return (
            <Screen scrollable header={<Header />}>
                <EmptyState
                    icon="share-variant-outline"
                    title="No photos to add"
                    message="Share photos from your gallery and choose Wallturn to add them to an album."
                />
            </Screen>
        );
    }

    const title = `Add ${formatCount(photos.length, "photo")}`;
    return (
        <Screen
            scrollable
            header={
                <Header title={title} navigationIcon="close" navigationLabel="Cancel" />
            }
        >
            <PhotoStrip photos={photos} />
            <SectionHeader title="To album" />
            <AlbumChoices onSelect={addToAlbum} />
        </Screen>
    );
};

export default ShareScreen;
