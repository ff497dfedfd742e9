import { useCallback, useState } from "react";

/** Returns `[size, onLayout]`. `size` is `initialSize` until the view is measured. */
export const useLayoutSize = (initialSize = null) => {
    const [size, setSize] = useState(initialSize);

    const onLayout = useCallback(({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report an empty layout.
        if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height });
        }
    }, []);

    return [size, onLayout];
};
