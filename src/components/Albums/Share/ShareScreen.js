import { useRouter } from "expo-router";
import { useContext, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";

import AlbumChoices from "@/components/Common/AlbumChoices";
import EmptyState from "@/components/Common/EmptyState";
import Header from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";
import SectionHeader from "@/components/Common/SectionHeader";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { importPhotos } from "@/operations/import/importPhotos";
import { CONTENT_MAX_WIDTH, SPACING } from "@/theme/tokens";
import { logError } from "@/utils/errors";
import { formatCount } from "@/utils/format";

import PhotoStrip from "../PhotoStrip";
import { IncomingPhotosContext } from "./IncomingPhotosProvider";

const ShareScreen = () => {
    const router = useRouter();
    const runOperation = useOperation();
    const bottomInset = useBottomInset();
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
            contentStyle={styles.column}
            header={
                <Header title={title} navigationIcon="close" navigationLabel="Cancel" />
            }
        >
            <AlbumChoices
                header={
                    <>
                        <PhotoStrip photos={photos} />
                        <SectionHeader title="To album" />
                    </>
                }
                onSelect={addToAlbum}
                contentStyle={{
                    paddingTop: SPACING.sm,
                    paddingBottom: bottomInset + SPACING.lg
                }}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    column: { width: "100%", maxWidth: CONTENT_MAX_WIDTH, alignSelf: "center" }
});

export default ShareScreen;
