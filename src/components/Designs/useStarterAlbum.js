import { useRef, useState } from "react";
import { useStore } from "react-redux";

import { useOperation } from "@/hooks/useOperation";
import { createStarterAlbum } from "@/operations/designs/starterAlbum";
import { showMessage } from "@/state/reducers/sessionReducer";
import { SCREENS } from "@/utils/screens";

const getResultMessage = ({ rotation }) =>
    SCREENS.some((screen) => rotation[screen].errorCode)
        ? "The album is ready, but the wallpaper couldn’t be set. See Schedule."
        : "Designs now rotate on Home and Lock";

/** Runs `createStarterAlbum`. `renderedCount` is null while it is not running. */
export const useStarterAlbum = (onCreated) => {
    const store = useStore();
    const runOperation = useOperation();
    const controllerRef = useRef(null);
    const [renderedCount, setRenderedCount] = useState(null);
    const [errorMessage, setErrorMessage] = useState(null);

    const startCreation = async () => {
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setErrorMessage(null);
        setRenderedCount(0);
        const { value: albumId } = await runOperation(
            createStarterAlbum({ onProgress: setRenderedCount, signal }),
            { onError: setErrorMessage }
        );
        if (!signal.aborted) setRenderedCount(null);
        if (!albumId) return;
        store.dispatch(showMessage(getResultMessage(store.getState())));
        onCreated();
    };

    const cancelCreation = () => {
        controllerRef.current?.abort();
        setRenderedCount(null);
        setErrorMessage(null);
    };

    return { renderedCount, errorMessage, startCreation, cancelCreation };
};
