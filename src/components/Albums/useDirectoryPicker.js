import { useState } from "react";
import { useDispatch } from "react-redux";

import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useIsMounted } from "@/hooks/useIsMounted";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { releaseUnusedDirectory } from "@/operations/albums";
import { measureDirectory } from "@/operations/import/scanDirectory";

/**
 * `pickDirectory()` opens the system picker, measures the directory and passes it to
 * `onPicked`; a large one only after confirmation. Spread `dialogProps` on a
 * LargeDirectoryDialog.
 */
export const useDirectoryPicker = (onPicked) => {
    const dispatch = useDispatch();
    const runOperation = useOperation();
    const isMounted = useIsMounted();
    const { pickers } = useServices();
    const [isMeasuring, setIsMeasuring] = useState(false);
    const [largeDirectory, setLargeDirectory] = useState(null);

    const [pickDirectory] = useExclusiveAction(async () => {
        const { value: grant } = await runOperation(() => pickers.pickDirectory());
        if (!grant) return;

        setIsMeasuring(true);
        const { ok, value: size } = await runOperation(measureDirectory(grant.uri));
        setIsMeasuring(false);

        if (!ok || !isMounted()) dispatch(releaseUnusedDirectory(grant.uri));
        else if (size.needsConfirmation) setLargeDirectory({ ...grant, ...size });
        else onPicked({ ...grant, ...size });
    });

    const dialogProps = {
        directory: largeDirectory,
        onConfirm: () => {
            setLargeDirectory(null);
            onPicked(largeDirectory);
        },
        onDismiss: () => {
            setLargeDirectory(null);
            dispatch(releaseUnusedDirectory(largeDirectory.uri));
        }
    };

    return { pickDirectory, isMeasuring, dialogProps };
};
