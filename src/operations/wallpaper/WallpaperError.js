import { UserFacingError } from "@/utils/errors";

const USER_MESSAGES = {
    setFailed: "Android didn’t accept the wallpaper",
    unreadable: "This picture can’t be opened",
    writeFailed: "Couldn’t prepare the wallpaper. Phone storage may be full."
};

/** A change that left the wallpaper as it was. `code` is stored as `errorCode`. */
export class WallpaperError extends UserFacingError {
    constructor(code, cause) {
        super(`wallpaper change failed with code "${code}"`, {
            userMessage: USER_MESSAGES[code],
            cause
        });
        this.code = code;
    }
}
