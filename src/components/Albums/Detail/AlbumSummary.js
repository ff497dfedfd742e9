import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import ButtonRow from "@/components/Common/ButtonRow";
import { CONTENT_MAX_WIDTH, SPACING } from "@/theme/tokens";

import AddPicturesButton from "./AddPicturesButton";
import AlbumHero from "./AlbumHero";
import AlbumNotices from "./AlbumNotices";
import UseOnSheet from "./UseOnSheet";

/** Everything above the grid: the cover, the two main actions and the notices. */
const AlbumSummary = ({ album, actions, heroHeight, isImporting }) => {
    const [isChoosingScreen, setIsChoosingScreen] = useState(false);

    return (
        <>
            <AlbumHero album={album} height={heroHeight} />
            <View style={styles.controls}>
                <ButtonRow>
                    <Button label="Use on…" onPress={() => setIsChoosingScreen(true)} />
                    <AddPicturesButton
                        variant="secondary"
                        album={album}
                        actions={actions}
                        disabled={isImporting}
                    />
                </ButtonRow>
                <AlbumNotices album={album} actions={actions} isImporting={isImporting} />
            </View>
            <UseOnSheet
                album={album}
                visible={isChoosingScreen}
                onDismiss={() => setIsChoosingScreen(false)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    controls: {
        maxWidth: CONTENT_MAX_WIDTH,
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md
    }
});

export default AlbumSummary;
