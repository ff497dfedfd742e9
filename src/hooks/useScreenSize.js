import { shallowEqual, useSelector } from "react-redux";

/** Returns the display's size in pixels, which is the size of every wallpaper. */
export const useScreenSize = () =>
    useSelector((state) => state.session.screenSize, shallowEqual);
