/** An expected failure. `userMessage` is shown on screen; `message` is for logs. */
export class UserFacingError extends Error {
    constructor(message, { userMessage, cause }) {
        super(message, { cause });
        this.name = "UserFacingError";
        this.userMessage = userMessage;
    }
}

/** Logs a failure that has no caller to report to. Expected failures are not logged. */
export const logError = (error) => {
    if (!(error instanceof UserFacingError)) console.error(error);
};
