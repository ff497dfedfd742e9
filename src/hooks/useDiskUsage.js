import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";

import { useServices } from "./useServices";

// A routine scan that finds no new file has a total of 0.
const selectIsCopying = (state) =>
    Object.values(state.session.imports).some(({ totalCount }) => totalCount > 0);

/**
 * Measures the directory at `path` on each visit and when the library changes. Returns
 * `{ usedBytes, freeBytes }`, `{ hasFailed: true }`, or `{}` while the size is unknown.
 */
export const useDiskUsage = (path) => {
    const { files } = useServices();
    const isFocused = useIsFocused();
    const pictureCount = useSelector(selectTotalPictureCount);
    const isCopying = useSelector(selectIsCopying);
    const [measurement, setMeasurement] = useState(null);

    // Measuring visits every file, so it waits for the end of an import.
    useEffect(() => {
        if (!isFocused || isCopying) return undefined;
        let isCurrent = true;

        const storeUsage = (usage) => {
            if (isCurrent) setMeasurement({ pictureCount, usage });
        };
        Promise.all([files.getSize(path), files.getFreeBytes()]).then(
            ([usedBytes, freeBytes]) => storeUsage({ usedBytes, freeBytes }),
            (error) => {
                logError(error);
                storeUsage({ hasFailed: true });
            }
        );

        return () => {
            isCurrent = false;
        };
    }, [files, path, isFocused, isCopying, pictureCount]);

    return measurement?.pictureCount === pictureCount ? measurement.usage : {};
};
