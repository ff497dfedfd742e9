import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import ListRow from "@/components/Common/ListRow";
import { useServices } from "@/hooks/useServices";
import { selectTotalPictureCount } from "@/state/selectors/pictures";
import { formatBytes } from "@/utils/format";

const describeStorage = async (files) => {
    // The empty path is the document directory itself.
    const usedBytes = await files.getSize("");
    const freeBytes = await files.getFreeBytes();
    return `${formatBytes(usedBytes)} · ${formatBytes(freeBytes)} free`;
};

const StorageRow = () => {
    const { files } = useServices();
    const isFocused = useIsFocused();
    const [subtitle, setSubtitle] = useState("Measuring…");
    // Measuring visits every file, so it is not repeated for each batch of an import.
    const settledPictureCount = useSelector((state) =>
        Object.keys(state.session.imports).length > 0
            ? null
            : selectTotalPictureCount(state)
    );

    useEffect(() => {
        if (!isFocused) return;
        describeStorage(files).then(setSubtitle, () =>
            setSubtitle("Couldn’t be measured")
        );
    }, [files, isFocused, settledPictureCount]);

    return <ListRow icon="chart-donut" title="Storage used" subtitle={subtitle} />;
};

export default StorageRow;
