import { changeSession } from "@/state/reducers/sessionReducer";

// A display can be reported sideways, and must give the same wallpaper either way.
const toPortraitSize = ({ width, height }) => ({
    width: Math.min(width, height),
    height: Math.max(width, height)
});

/** Reads the screen size and the device state into the session. */
export const readDevice =
    () =>
    async (dispatch, getState, { services: { wallpaper } }) => {
        const [displaySize, isCharging, isBatterySaver, isDoNotDisturb, isDarkTheme] =
            await Promise.all([
                wallpaper.getScreenSize(),
                wallpaper.isCharging(),
                wallpaper.isBatterySaver(),
                wallpaper.isDoNotDisturb(),
                wallpaper.isDarkTheme()
            ]);
        dispatch(
            changeSession({
                screenSize: toPortraitSize(displaySize),
                device: { isCharging, isBatterySaver, isDoNotDisturb, isDarkTheme }
            })
        );
    };
