import { getPicturePath } from "@/utils/paths";

import { decodeForImport, saveImportedImage } from "./copyImage";
import { getChecksumKey, getStoredFormat } from "./sourceFiles";

const returnNull = () => null;

/**
 * Copies one source file into the album's directory and adds its key to `knownKeys`.
 * Resolves to { outcome, picture }, where `outcome` is "added", "duplicate", "corrupt"
 * (the content does not decode), "unreadable" or "unwritable".
 */
export const importFile =
    ({ albumId, sourceFile, knownKeys, obsoletePaths }) =>
    async (dispatch, getState, { services: { files, images, random } }) => {
        const { uri } = sourceFile;
        const { screenSize } = getState().session;
        const readChecksumKey = () =>
            files.getChecksum(uri).then(getChecksumKey, returnNull);

        const sourceKey = sourceFile.sourceKey ?? (await readChecksumKey());
        if (!sourceKey) return { outcome: "unreadable" };
        if (knownKeys.has(sourceKey)) return { outcome: "duplicate" };

        const image = await decodeForImport(images, uri, screenSize).catch(returnNull);
        // A file that cannot even be read, say after a revoked grant, may work later.
        if (!image) {
            return { outcome: (await readChecksumKey()) ? "corrupt" : "unreadable" };
        }

        const id = random.createId();
        const format = getStoredFormat(sourceFile);
        const localPath = getPicturePath({ albumId, pictureId: id, format });
        const size = await saveImportedImage(image, {
            path: localPath,
            format,
            screenSize
        }).catch(returnNull);
        if (!size) {
            obsoletePaths.push(localPath);
            return { outcome: "unwritable" };
        }

        knownKeys.add(sourceKey);
        const sourceUri = sourceFile.sourceKey ? uri : null;
        return {
            outcome: "added",
            picture: { id, localPath, sourceUri, sourceKey, ...size }
        };
    };
