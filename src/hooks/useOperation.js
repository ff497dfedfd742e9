import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { showMessage } from "@/state/reducers/sessionReducer";
import { logError } from "@/utils/errors";

const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

/**
 * Returns `runOperation(thunk, { onError })`, which never rejects: it resolves to
 * `{ ok: true, value }` or `{ ok: false }`. A failure's on-screen message goes to
 * `onError`, or to the snackbar without one.
 */
export const useOperation = () => {
    const dispatch = useDispatch();

    return useCallback(
        async (thunk, { onError = (text) => dispatch(showMessage(text)) } = {}) => {
            try {
                return { ok: true, value: await dispatch(thunk) };
            } catch (error) {
                logError(error);
                onError(error.userMessage ?? UNEXPECTED_ERROR_MESSAGE);
                return { ok: false };
            }
        },
        [dispatch]
    );
};
