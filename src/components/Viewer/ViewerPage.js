import { createContext, useContext } from "react";

/** Holds the function that renders the page at an index. */
export const PageRendererContext = createContext(null);

const ViewerPage = ({ index }) => {
    const renderPageAt = useContext(PageRendererContext);
    return renderPageAt(index);
};

export default ViewerPage;
