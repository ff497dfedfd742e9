import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";

/** Makes the status bar's content white while this screen is the topmost one. */
const LightStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);

export default LightStatusBar;
