import { BackupError } from "./BackupError";

// Covers the manifest, the zip's headers and the database's growth.
const MARGIN_BYTES = 100 * 1000 * 1000;

/** Rejects with "insufficientSpace" unless `byteCount` bytes can be written. */
export const assertFreeSpace = async (files, byteCount) => {
    const requiredBytes = byteCount + MARGIN_BYTES;
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < requiredBytes) {
        throw new BackupError("insufficientSpace", { requiredBytes, freeBytes });
    }
};
