/** expo-sharing announces an incoming share by opening this URL. */
export const isShareUrl = (url) => url.startsWith("wallturn://expo-sharing");

/**
 * Keeps expo-router from treating the share URL as an unknown route: a launch starts at
 * the root, and null leaves a running app on its current screen.
 */
export const redirectSystemPath = ({ path, initial }) => {
    if (!isShareUrl(path)) return path;
    return initial ? "/" : null;
};
