/** Returns a string, valid as a file name, that holds every field that affects the pixels. */
export const getDesignKey = ({ family, template, colors, size, weight, seed }) =>
    [family, template, ...colors, size, weight, seed].join("_").replaceAll("#", "");
