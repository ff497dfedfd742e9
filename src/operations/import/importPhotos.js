import { logError } from "@/utils/errors";

import { importFiles } from "./importFiles";
import { runImport } from "./runImport";

/** Imports picked or shared `photos`. Resolves to the result of `importFiles`. */
export const importPhotos =
    ({ albumId, photos }) =>
    async (dispatch, getState, { services: { pickers } }) => {
        const work = () => dispatch(importFiles({ albumId, sourceFiles: photos }));
        try {
            return await dispatch(runImport({ albumId, phase: "copying", work }));
        } finally {
            await pickers.releasePhotos(photos).catch(logError);
        }
    };
