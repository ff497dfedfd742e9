import { ThemeProvider } from "react-native-paper";

import { usePaperTheme } from "@/theme/usePaperTheme";

import LightStatusBar from "./LightStatusBar";

/** Forces the dark theme on a screen, whatever the system's theme. */
const DarkTheme = ({ children }) => (
    <ThemeProvider theme={usePaperTheme(true)}>
        <LightStatusBar />
        {children}
    </ThemeProvider>
);

export default DarkTheme;
