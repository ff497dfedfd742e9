import { useState } from "react";

/**
 * Returns `[progress, setProgress]` for a zip operation. Progress moves in whole percent,
 * because the library reports every file. Before and after the zip it is undefined.
 */
export const useProgress = () => {
    const [percent, setPercent] = useState(0);
    const progress = percent > 0 && percent < 100 ? percent / 100 : undefined;
    return [progress, (fraction) => setPercent(Math.floor(fraction * 100))];
};
