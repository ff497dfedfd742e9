import { useLocalSearchParams, useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { useDispatch } from "react-redux";

import AlbumSheet from "@/components/Common/AlbumSheet";
import NotFoundScreen from "@/components/Shell/NotFoundScreen";
import SetNowSheet from "@/components/Viewer/SetNowSheet";
import Viewer from "@/components/Viewer/Viewer";
import {
    SAVED_DESIGNS_ALBUM_NAME,
    ensureDesignPicture
} from "@/operations/designs/addDesign";
import { showMessage } from "@/state/reducers/sessionReducer";

import DesignBackdrop from "./DesignBackdrop";
import DesignPreview from "./DesignPreview";
import { ALL_FAMILIES, getFamilyDesigns } from "./families";
import { useAddToAlbum } from "./useAddToAlbum";

const DesignViewerScreen = () => {
    const { designId, family = ALL_FAMILIES } = useLocalSearchParams();
    const router = useRouter();
    const dispatch = useDispatch();
    const { chooseAlbum, isAdding, sheetProps } = useAddToAlbum(({ message }) =>
        dispatch(showMessage(message))
    );
    const [designToSet, setDesignToSet] = useState(null);
    const designs = useMemo(() => getFamilyDesigns(family), [family]);
    const initialIndex = designs.findIndex(({ id }) => id === designId);

    if (initialIndex === -1) return <NotFoundScreen />;

    const getActions = (design) => [
        {
            icon: "pencil-outline",
            label: "Edit",
            onPress: () =>
                router.navigate({
                    pathname: "/design-editor",
                    params: { designId: design.id }
                })
        },
        {
            icon: "image-plus-outline",
            label: isAdding ? "Adding…" : "Add to album",
            disabled: isAdding,
            onPress: () => chooseAlbum(design)
        },
        {
            icon: "wallpaper",
            label: "Set now",
            disabled: isAdding,
            onPress: () => setDesignToSet(design)
        }
    ];

    return (
        <Viewer
            items={designs}
            initialIndex={initialIndex}
            getItemKey={({ id }) => id}
            getTitle={({ name }) => name}
            getActions={getActions}
            renderPage={(design, pageSize) => (
                <DesignPreview design={design} maxSize={pageSize} />
            )}
            renderBackdrop={(design) => <DesignBackdrop design={design} />}
        >
            <AlbumSheet {...sheetProps} />
            <SetNowSheet
                visible={designToSet !== null}
                note={`A design that isn’t in an album yet is saved to “${SAVED_DESIGNS_ALBUM_NAME}”.`}
                getPictureId={() => dispatch(ensureDesignPicture(designToSet))}
                onDismiss={() => setDesignToSet(null)}
            />
        </Viewer>
    );
};

export default DesignViewerScreen;
