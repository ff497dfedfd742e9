import { z } from "zod";

import { SCHEMA_VERSION, serializeChanges } from "@/state/records";
import { storedStateSchema } from "@/state/schema";
import { selectAllPictures, selectTotalPictureCount } from "@/state/selectors/pictures";
import { MAX_PICTURE_COUNT } from "@/utils/limits";
import { getParentDirectory } from "@/utils/paths";

import { BackupError } from "./BackupError";
import { isUnsafePath } from "./archiveEntries";

// The format is described in docs/data-formats.md.

const FORMAT_NAME = "wallturn-backup";

// AsyncStorage would write a larger value, and then fail to read it at the next launch.
const MAX_RECORD_BYTES = 2 * 1000 * 1000;

const manifestSchema = z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    createdAt: z.iso.datetime(),
    state: storedStateSchema
});

export const serializeManifest = ({ state, createdAt, appVersion }) =>
    JSON.stringify({
        format: FORMAT_NAME,
        schemaVersion: SCHEMA_VERSION,
        appVersion,
        createdAt,
        state
    });

const parseJson = (text) => {
    try {
        // trim() also removes the byte order mark that some editors add.
        return JSON.parse(text.trim());
    } catch (cause) {
        const code = text.includes(FORMAT_NAME) ? "invalidJson" : "notBackup";
        throw new BackupError(code, { cause });
    }
};

const createIssueError = ({ code, path, input, message }) => {
    const details = { slice: path[1], path: path.join("."), message };
    const isSliceIssue = path.length === 2;
    if (path.at(-1) === "localPath" && isUnsafePath(String(input))) {
        return new BackupError("unsafePath", details);
    }
    if (isSliceIssue && code === "too_big") return new BackupError("tooLarge", details);
    const isReference = isSliceIssue && code === "custom";
    return new BackupError(isReference ? "invalidReference" : "invalidValue", details);
};

// Deleting an album deletes its pictures' directories, so no two albums may share one.
const hasSharedDirectory = (state) => {
    const pictures = selectAllPictures(state);
    const getDirectory = ({ localPath }) => getParentDirectory(localPath);
    const albumIds = new Map(
        pictures.map((picture) => [getDirectory(picture), picture.albumId])
    );
    return pictures.some(
        (picture) => albumIds.get(getDirectory(picture)) !== picture.albumId
    );
};

const hasOversizedRecord = (state) =>
    Object.values(serializeChanges(state, null)).some(
        (text) => new TextEncoder().encode(text).length > MAX_RECORD_BYTES
    );

/** Returns the manifest's { createdAt, state }, or throws a BackupError. */
export const parseManifest = (text) => {
    const manifest = parseJson(text);
    if (manifest?.format !== FORMAT_NAME) throw new BackupError("notBackup");
    const { schemaVersion } = manifest;
    if (Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION) {
        throw new BackupError("newerVersion", { schemaVersion });
    }

    const { data, error } = manifestSchema.safeParse(manifest, { reportInput: true });
    if (error) throw createIssueError(error.issues[0]);

    const { createdAt, state } = data;
    const pictureCount = selectTotalPictureCount(state);
    if (pictureCount > MAX_PICTURE_COUNT) {
        throw new BackupError("tooManyPictures", { pictureCount });
    }
    if (hasSharedDirectory(state)) {
        throw new BackupError("invalidReference", { slice: "pictures" });
    }
    if (hasOversizedRecord(state)) throw new BackupError("tooLarge");
    return { createdAt, state };
};
