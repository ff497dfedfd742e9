import { format } from "date-fns";
import { kebabCase } from "es-toolkit";

import { UserFacingError, logError } from "@/utils/errors";
import { TEMPORARY_DIRECTORY } from "@/utils/paths";

import { renderDesignPng } from "./encodeDesign";

/** Resolves to "saved", "denied", or "blocked" when Android will not ask again. */
export const saveDesignToGallery =
    (design) =>
    async (dispatch, getState, { services: { clock, files, gallery } }) => {
        const { bytes } = await dispatch(renderDesignPng(design));
        // The gallery keeps this file name.
        const timestamp = format(clock.now(), "yyyyMMdd-HHmmss");
        const path = `${TEMPORARY_DIRECTORY}/wallturn-${kebabCase(design.name)}-${timestamp}.png`;

        try {
            await files.writeBytes(path, bytes);
            return await gallery.savePng(path);
        } catch (cause) {
            throw new UserFacingError(`could not save ${path} to the gallery`, {
                userMessage:
                    "Couldn’t save the PNG. Check your free storage and try again.",
                cause
            });
        } finally {
            await files.remove(path).catch(logError);
        }
    };
