import ClockOverlay from "./ClockOverlay";
import DockOverlay from "./DockOverlay";

/** Draws what the system shows over the wallpaper of `screen`. */
const ScreenOverlay = ({ screen }) =>
    screen === "lock" ? <ClockOverlay /> : <DockOverlay />;

export default ScreenOverlay;
