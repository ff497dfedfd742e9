// Hebrew, Arabic and the other right-to-left scripts, with their presentation forms.
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Returns a user's `text` for use inside an English sentence. Right-to-left text gets a
 * left-to-right mark and a bidirectional isolate, or it would reverse the word order.
 */
export const isolateText = (text) =>
    RIGHT_TO_LEFT_LETTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
