import { createContext, use } from "react";

export const RestoreContext = createContext(null);

/** Returns the function that opens the file picker and starts a restore. */
export const useStartRestore = () => use(RestoreContext);
