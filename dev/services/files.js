import { sumBy } from "es-toolkit";
import SparkMD5 from "spark-md5";

import { monitorCalls } from "./callMonitor";

// The phone keeps a byte order mark in the text.
const textDecoder = new TextDecoder("utf-8", { ignoreBOM: true });

/**
 * Stands in for expo-file-system. `getDisplayUri(uri, entry)` lets the preview show a
 * file, and `onExport({ name, bytes })` lets it download one that leaves the app.
 */
export const createFiles = ({ disk, documentUri, getDisplayUri, onExport }) => {
    const resolvePath = (path) => {
        if (typeof path !== "string") {
            throw new TypeError(`path must be a string, got ${path}`);
        }
        return documentUri + path;
    };
    const readFile = (path) => disk.readFile(resolvePath(path));
    const findFiles = (path) => disk.findFiles(resolvePath(path));

    const functions = {
        readBytes: (path) => readFile(path).slice(),
        writeBytes: (path, bytes) => disk.writeFile(resolvePath(path), bytes),
        readText: (path) => textDecoder.decode(readFile(path)),
        writeText: (path, text) =>
            disk.writeFile(resolvePath(path), new TextEncoder().encode(text)),
        exists: (path) => findFiles(path).length > 0,
        list: (path) => disk.listDirectory(resolvePath(path)),
        getSize: (path) => sumBy(findFiles(path), (uri) => disk.readFile(uri).length),
        move: (source, target) =>
            disk.moveFiles(resolvePath(source), resolvePath(target)),
        remove: (path) => disk.removeFiles(resolvePath(path)),
        getFreeBytes: disk.getFreeBytes,
        getChecksum: (uri) => SparkMD5.ArrayBuffer.hash(disk.readFile(uri)),
        copyFromUri: (uri, path) => disk.writeFile(resolvePath(path), disk.readFile(uri)),
        copyToDirectory: (path, directoryUri, fileName) => {
            // The native module deletes a partial copy.
            if (readFile(path).length > disk.getFreeBytes()) {
                throw new Error(`ENOSPC: no space left on device: fileName=${fileName}`);
            }
            disk.writeFile(`${directoryUri}/${fileName}`, readFile(path));
            onExport({ name: fileName, bytes: readFile(path) });
        }
    };

    return {
        ...monitorCalls(functions, "writeBytes"),
        getUri: (path) =>
            getDisplayUri(resolvePath(path), disk.getEntry(resolvePath(path))),
        resolvePath,
        setFreeBytes: disk.setFreeBytes,
        isFull: () => disk.getFreeBytes() === 0,
        /** Returns the path of every file below `directory`, sorted. */
        getPaths: (directory = "") =>
            findFiles(directory)
                .map((uri) => uri.slice(documentUri.length))
                .sort()
    };
};
