import { unzipSync, zipSync } from "fflate";

import { monitorCalls } from "./callMonitor";

/** Stands in for react-native-zip-archive, and reads and writes real zip files. */
export const createArchive = ({ disk, files }) => {
    const readArchive = (zipPath) => disk.read(files.resolvePath(zipPath));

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
                entries[uri.slice(parentLength)] = disk.read(uri);
            }
            onProgress?.((sourceIndex + 1) / sourcePaths.length);
        });
        disk.write(files.resolvePath(targetPath), zipSync(entries, { level: 0 }));
    };

    const unzip = (zipPath, targetDirectory, onProgress) => {
        const entries = Object.entries(unzipSync(readArchive(zipPath)));
        entries.forEach(([name, bytes], entryIndex) => {
            if (name.split("/").includes("..")) {
                throw new Error(`Found Zip Path Traversal Vulnerability with ${name}`);
            }
            if (!name.endsWith("/")) {
                disk.write(files.resolvePath(`${targetDirectory}/${name}`), bytes);
            }
            onProgress?.((entryIndex + 1) / entries.length);
        });
    };

    const getUncompressedSize = (zipPath) => {
        let totalBytes = 0;
        unzipSync(readArchive(zipPath), {
            filter: ({ originalSize }) => {
                totalBytes += originalSize;
                return false;
            }
        });
        return totalBytes;
    };

    return monitorCalls({ zip, unzip, getUncompressedSize }, "zip");
};
