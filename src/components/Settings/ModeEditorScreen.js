import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useStore } from "react-redux";

import NotFoundScreen from "@/components/Shell/NotFoundScreen";

import ModeEditor from "./ModeEditor";

const NEW_MODE = { kind: "manual", name: "", homeAlbumId: null, lockAlbumId: null };

/** Edits the mode `modeId`, or without one adds a manual mode. */
const ModeEditorScreen = () => {
    const { modeId } = useLocalSearchParams();
    const store = useStore();
    // Read once, so that the form stays up while a deleted mode's screen closes.
    const [initialMode] = useState(() =>
        modeId ? store.getState().modes.find(({ id }) => id === modeId) : NEW_MODE
    );

    return initialMode ? <ModeEditor initialMode={initialMode} /> : <NotFoundScreen />;
};

export default ModeEditorScreen;
