import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import { selectAlbum } from "@/state/selectors/albums";

/** Returns the album that the route's `albumId` names, or undefined. */
export const useRouteAlbum = () => {
    const { albumId } = useLocalSearchParams();
    return useSelector((state) => selectAlbum(state, albumId));
};
