import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useSelector } from "react-redux";

import { useServices } from "@/hooks/useServices";
import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { logError } from "@/utils/errors";
import { PICTURES_DIRECTORY } from "@/utils/paths";

const selectIsCopying = (state) =>
    Object.values(state.session.imports).some(({ phase }) => phase === "copying");

/** Returns { pictureCount, totalBytes }; `totalBytes` is null while it is unknown. */
export const useBackupSize = () => {
    const { files } = useServices();
    const pictureCount = useSelector(selectTotalPictureCount);
    const isCopying = useSelector(selectIsCopying);
    const [measurement, setMeasurement] = useState(null);
    const isCurrent = measurement?.pictureCount === pictureCount;

    // Measuring visits every file, so it is not repeated after each batch of an import.
    useFocusEffect(
        useCallback(() => {
            if (isCurrent || isCopying) return;
            files
                .getSize(PICTURES_DIRECTORY)
                .then(
                    (totalBytes) => setMeasurement({ pictureCount, totalBytes }),
                    logError
                );
        }, [files, isCopying, isCurrent, pictureCount])
    );

    return { pictureCount, totalBytes: isCurrent ? measurement.totalBytes : null };
};
