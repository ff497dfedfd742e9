import { useEffect } from "react";

/** Disposes a Skia object once it is replaced or the component unmounts. */
export const useDisposal = (resource) => {
    useEffect(() => () => resource?.dispose(), [resource]);
};
