import { unzipSync, zipSync } from "fflate";

import { monitorCalls } from "./callMonitor";

/** Stands in for react-native-zip-archive, and reads and writes real zip files. */
export const createArchive = ({ disk, files }) => {
    const readArchive = (zipPath) => disk.readFile(files.resolvePath(zipPath));

    const zip = (sourcePaths, targetPath, onProgress) => {
        const entries = {};
        sourcePaths.forEach((sourcePath, sourceIndex) => {
            const sourceUri = files.resolvePath(sourcePath);
            const fileUris = disk.findFiles(sourceUri);
            if (fileUris.length === 0) {
                throw new Error(`File or folder doesn't exist: path=${sourcePath}`);
            }
            // A directory contributes its children, without its own name.
            const parentLength = disk.getEntry(sourceUri)
                ? sourceUri.lastIndexOf("/") + 1
                : sourceUri.length + 1;
            for (const uri of fileUris) {
                entries[uri.slice(parentLength)] = disk.readFile(uri);
            }
            onProgress?.((sourceIndex + 1) / sourcePaths.length);
        });
        disk.writeFile(files.resolvePath(targetPath), zipSync(entries, { level: 0 }));
    };

    const extractFiles = (entries, targetDirectory, onProgress) =>
        Object.entries(entries).forEach(([name, bytes], entryIndex, { length }) => {
            const path = name.replaceAll("\\", "/");
            if (path.split("/").includes("..")) {
                throw new Error(`Entry leaves targetDirectory: name=${name}`);
            }
            if (!path.endsWith("/")) {
                disk.writeFile(files.resolvePath(`${targetDirectory}/${path}`), bytes);
            }
            onProgress?.((entryIndex + 1) / length);
        });

    const unzip = (zipPath, targetDirectory, onProgress) =>
        extractFiles(unzipSync(readArchive(zipPath)), targetDirectory, onProgress);

    const unzipEntry = (zipPath, targetDirectory, entryPath) => {
        const filter = ({ name }) => name === entryPath;
        extractFiles(unzipSync(readArchive(zipPath), { filter }), targetDirectory);
    };

    const listFiles = (zipPath) => {
        const entries = [];
        unzipSync(readArchive(zipPath), {
            filter: ({ name, originalSize }) => {
                entries.push({ path: name, size: originalSize });
                return false;
            }
        });
        return entries.filter(({ path }) => !/[/\\]$/.test(path));
    };

    return monitorCalls({ zip, unzip, unzipEntry, listFiles }, "zip");
};
