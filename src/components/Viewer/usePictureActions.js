import { useRouter } from "expo-router";
import { useState } from "react";

import { useOperation } from "@/hooks/useOperation";
import { setPictureStarred } from "@/operations/pictures";
import { SCREEN_NAMES } from "@/utils/screens";

const SCREEN_ICONS = { home: "home-outline", lock: "lock-outline" };

/**
 * Returns builders of the Viewer actions that albums and current wallpapers share.
 * `removeDialogProps` is null until a RemovePictureDialog is to be shown.
 */
export const usePictureActions = () => {
    const router = useRouter();
    const runOperation = useOperation();
    const [pictureToRemove, setPictureToRemove] = useState(null);

    const getStarAction = ({ id: pictureId, starred }) => ({
        icon: starred ? "star" : "star-outline",
        label: starred ? "Starred" : "Star",
        isSelected: starred,
        onPress: () => runOperation(setPictureStarred({ pictureId, starred: !starred }))
    });

    const getFrameAction = ({ id: pictureId }, screen) => ({
        icon: SCREEN_ICONS[screen],
        label: `Frame for ${SCREEN_NAMES[screen]}`,
        onPress: () => router.navigate(`/framer?pictureId=${pictureId}&target=${screen}`)
    });

    const getRemoveAction = (picture) => ({
        icon: "trash-can-outline",
        label: "Remove from album",
        onPress: () => setPictureToRemove(picture)
    });

    const removeDialogProps = pictureToRemove && {
        picture: pictureToRemove,
        onDismiss: () => setPictureToRemove(null)
    };

    return { getStarAction, getFrameAction, getRemoveAction, removeDialogProps };
};
