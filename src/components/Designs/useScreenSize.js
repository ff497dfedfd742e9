import { shallowEqual, useSelector } from "react-redux";

/** Returns the display's size in pixels, which is the size of a design's PNG. */
export const useScreenSize = () =>
    useSelector((state) => state.session.screenSize, shallowEqual);
