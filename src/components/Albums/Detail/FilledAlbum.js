import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HEADER_HEIGHT } from "@/components/Common/Header";
import Screen from "@/components/Common/Screen";
import { useColors } from "@/theme/useColors";

import AlbumHeader from "./AlbumHeader";
import AlbumSummary from "./AlbumSummary";
import PictureGrid from "./PictureGrid";
import SelectionHeader from "./SelectionHeader";
import { useSelection } from "./useSelection";

const HERO_WINDOW_SHARE = 0.36;
const MIN_HERO_HEIGHT = 270;
// The height of the badges, name and counts at the bottom of the cover, in dp.
const HERO_TEXT_HEIGHT = 100;

const FilledAlbum = ({ album, pictures, actions, isImporting, footer }) => {
    const colors = useColors();
    const { top } = useSafeAreaInsets();
    const heroHeight = Math.max(
        useWindowDimensions().height * HERO_WINDOW_SHARE,
        MIN_HERO_HEIGHT
    );
    const selection = useSelection();
    const [isScrolled, setIsScrolled] = useState(false);
    const isSelecting = selection.selectedIds !== null;
    const isOverPicture = !isScrolled && !isSelecting;

    const trackScroll = ({ nativeEvent: { contentOffset } }) => {
        const threshold = heroHeight - HERO_TEXT_HEIGHT - HEADER_HEIGHT - top;
        setIsScrolled(contentOffset.y > Math.max(threshold, 0));
    };

    // The header floats, so that the grid does not move when the header changes.
    const header = (
        <View
            style={[
                styles.header,
                { minHeight: HEADER_HEIGHT + top },
                !isOverPicture && { backgroundColor: colors.background }
            ]}
        >
            {isSelecting ? (
                <SelectionHeader
                    album={album}
                    pictures={pictures}
                    selection={selection}
                />
            ) : (
                <AlbumHeader
                    album={album}
                    actions={actions}
                    overPicture={isOverPicture}
                    onSelectPictures={() => selection.selectIds([])}
                />
            )}
        </View>
    );

    return (
        <Screen header={header} footer={footer}>
            <PictureGrid
                albumId={album.id}
                pictures={pictures}
                selection={selection}
                header={
                    <AlbumSummary
                        album={album}
                        actions={actions}
                        heroHeight={heroHeight}
                        isImporting={isImporting}
                    />
                }
                onScroll={trackScroll}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 }
});

export default FilledAlbum;
