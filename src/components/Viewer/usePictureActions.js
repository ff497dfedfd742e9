import { useRouter } from "expo-router";

import { useOperation } from "@/hooks/useOperation";
import { setPictureStarred } from "@/operations/pictures";
import { SCREEN_NAMES } from "@/utils/screens";

const SCREEN_ICONS = { home: "home-outline", lock: "lock-outline" };

/** Returns builders of the Viewer actions that albums and current wallpapers share. */
export const usePictureActions = () => {
    const router = useRouter();
    const runOperation = useOperation();

    const getStarAction = ({ id: pictureId, starred }) => ({
        icon: starred ? "star" : "star-outline",
        label: starred ? "Starred" : "Star",
        isSelected: starred,
        onPress: () => runOperation(setPictureStarred({ pictureId, starred: !starred }))
    });

    const getFrameAction = ({ id: pictureId }, screen) => ({
        icon: SCREEN_ICONS[screen],
        label: `Frame for ${SCREEN_NAMES[screen]}`,
        onPress: () =>
            router.navigate({ pathname: "/framer", params: { pictureId, screen } })
    });

    return { getStarAction, getFrameAction };
};
