import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Common/Button";
import Chip from "@/components/Common/Chip";
import EmptyState from "@/components/Common/EmptyState";
import Header from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";
import { useGoBack } from "@/hooks/useGoBack";
import { selectAlbums, selectFilledAlbumIds } from "@/state/selectors/albums";
import { selectPicture } from "@/state/selectors/pictures";
import { SPACING } from "@/theme/tokens";
import { SCREEN_NAMES } from "@/utils/screens";

import PictureChoices from "./PictureChoices";
import { useChooseSource } from "./useChooseSource";

const PictureChooser = ({ screen }) => {
    const router = useRouter();
    const goBack = useGoBack();
    const chooseScreenSource = useChooseSource(screen);
    const filledAlbumIds = useSelector(selectFilledAlbumIds);
    const allAlbums = useSelector(selectAlbums);
    const chosenPicture = useSelector((state) =>
        selectPicture(state, state.screens[screen].singlePictureId)
    );
    // The album of the chosen picture comes first, where its chip is in view.
    const albums = partition(
        allAlbums.filter(({ id }) => filledAlbumIds.has(id)),
        ({ id }) => id === chosenPicture?.albumId
    ).flat();
    const [selectedAlbumId, setSelectedAlbumId] = useState(albums[0]?.id);
    const isClosingRef = useRef(false);
    const albumId = selectedAlbumId ?? albums[0]?.id;

    // Schedule shows the result, or the failure, so the render is not waited for here.
    const choosePicture = (pictureId) => {
        if (isClosingRef.current) return;
        isClosingRef.current = true;
        goBack();
        chooseScreenSource({ pictureId });
    };

    return (
        <Screen header={<Header title={`Picture for ${SCREEN_NAMES[screen]}`} />}>
            {albumId ? (
                <>
                    <ScrollView
                        horizontal
                        role="radiogroup"
                        aria-label="Album"
                        showsHorizontalScrollIndicator={false}
                        style={styles.chipBar}
                        contentContainerStyle={styles.chips}
                    >
                        {albums.map(({ id, name }) => (
                            <Chip
                                key={id}
                                label={name}
                                selected={id === albumId}
                                onPress={() => setSelectedAlbumId(id)}
                            />
                        ))}
                    </ScrollView>
                    <PictureChoices
                        key={albumId}
                        albumId={albumId}
                        selectedId={chosenPicture?.id}
                        onSelect={choosePicture}
                    />
                </>
            ) : (
                <EmptyState
                    icon="image-outline"
                    title="No pictures yet"
                    message="Add photos or designs to an album, then choose one of them here."
                    style={styles.emptyState}
                >
                    <Button label="Go to Albums" onPress={() => router.dismissTo("/")} />
                </EmptyState>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    chipBar: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
    emptyState: { padding: SPACING.xl }
});

export default PictureChooser;
