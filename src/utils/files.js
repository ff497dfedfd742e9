import { getParentDirectory } from "./paths";

// `files` is the files service.

/** Resolves to the paths of the direct children of `directory`. */
export const listPaths = async (files, directory) =>
    (await files.list(directory)).map(({ name }) => `${directory}/${name}`);

/**
 * Gives the file its name only when complete, so a kill cannot leave a truncated one.
 * Allows one write at a time per directory. A failure can leave "partial" beside `path`.
 */
export const writeFileAtomically = async (files, path, bytes) => {
    const partialPath = `${getParentDirectory(path)}/partial`;
    await files.writeBytes(partialPath, bytes);
    await files.move(partialPath, path);
};
