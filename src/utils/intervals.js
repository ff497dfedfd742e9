export const INTERVALS_MIN = [15, 30, 60, 120, 240, 480, 720, 1440];

/** Returns "15 minutes", "hour" or "2 hours", to follow the word "every". */
export const formatInterval = (intervalMin) => {
    if (intervalMin < 60) return `${intervalMin} minutes`;
    return intervalMin === 60 ? "hour" : `${intervalMin / 60} hours`;
};
