import { chunk, omit, range } from "es-toolkit";
import fc from "fast-check";
import { strToU8, zipSync } from "fflate";

import { BackupError } from "@/operations/backup/BackupError";
import { parseManifest } from "@/operations/backup/manifest";
import { selectStoredState } from "@/state/records";
import { storedStateSchema } from "@/state/schema";
import { MAX_ALBUM_COUNT, MAX_PICTURE_COUNT } from "@/utils/limits";

import {
    createBackupFile,
    createTestLibrary,
    mutateManifest,
    restoreBackupFile,
    startAppOnOtherDevice,
    transformEntries,
    transformManifestText
} from "../../support/backups";
import { createPhoto } from "../../support/photos";

let backupFile;
let manifest;

beforeAll(async () => {
    backupFile = await createBackupFile(await createTestLibrary());
    mutateManifest(backupFile, (parsedManifest) => {
        manifest = parsedManifest;
    });
});

const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
const getPictures = ({ state }) => Object.values(state.pictures).flat(2);
const withManifest = (mutate) => () => mutateManifest(backupFile, mutate);
const withEntries = (transform) => () => transformEntries(backupFile, transform);
const createZip = (entries) => () => ({ name: "other.zip", bytes: zipSync(entries) });
const getFirstPicturePath = () =>
    getPictures(manifest)[0].localPath.replace("pictures/", "");

const readDeviceData = ({ store, services }) => ({
    state: selectStoredState(store.getState()),
    rows: services.storage.getRows(),
    paths: services.files.getPaths()
});

describe.each([
    [
        "a newer schemaVersion",
        "newer version of Wallturn",
        withManifest((manifest) =>
            Object.assign(manifest, { schemaVersion: 2, state: "changed" })
        )
    ],
    ["a photo", "isn’t a zip file", createPhoto],
    [
        "an empty file",
        "isn’t a zip file",
        () => ({ name: "a.zip", bytes: new Uint8Array() })
    ],
    [
        "a truncated zip",
        "is incomplete",
        () => ({ ...backupFile, bytes: backupFile.bytes.slice(0, -200) })
    ],
    [
        "a zip without a manifest",
        "isn’t a Wallturn backup",
        createZip({ "notes.txt": strToU8("notes") })
    ],
    [
        "another app's manifest",
        "isn’t a Wallturn backup",
        createZip({ "manifest.json": strToU8('{"name":"extension"}') })
    ],
    [
        "a truncated manifest",
        "list of contents can’t be read",
        () => transformManifestText(backupFile, (text) => text.slice(0, 500))
    ],
    [
        "a missing picture",
        "missing 1 picture",
        withEntries((entries) => omit(entries, [getFirstPicturePath()]))
    ],
    [
        "an empty picture file",
        "missing 1 picture",
        withEntries((entries) => ({
            ...entries,
            [getFirstPicturePath()]: new Uint8Array()
        }))
    ],
    [
        "an invalid value",
        "invalid value in its screen settings",
        withManifest(({ state }) => Object.assign(state.screens.home, { darken: 81 }))
    ],
    [
        "an unknown album id",
        "in its time rules is listed twice or refers to something missing",
        withManifest(({ state }) =>
            Object.assign(state.timeRules[0], { albumId: createId(1) })
        )
    ],
    [
        "a manifest path that leaves the archive",
        "files outside itself",
        withManifest((manifest) =>
            Object.assign(getPictures(manifest)[0], {
                localPath: "pictures/../../databases/RKStorage"
            })
        )
    ],
    [
        "an entry that leaves the archive",
        "files outside itself",
        withEntries((entries) => ({ ...entries, "../outside.txt": strToU8("text") }))
    ],
    [
        "an absolute entry path",
        "files outside itself",
        withEntries((entries) => ({ ...entries, "/outside.txt": strToU8("text") }))
    ]
])("a restore of %s", (_description, expectedText, createFile) => {
    let app;
    let expectedData;
    let error;

    beforeAll(async () => {
        app = await startAppOnOtherDevice({ pictureCount: 2 });
        expectedData = readDeviceData(app);
        error = await restoreBackupFile(app, createFile()).catch((error) => error);
    });

    test("names the cause", () => {
        expect(error.userMessage).toContain(expectedText);
    });

    test("changes nothing", () => {
        expect(readDeviceData(app)).toEqual(expectedData);
    });

    test("extracts no picture", () => {
        expect(app.services.archive.getCalls("unzip")).toEqual([]);
    });
});

describe("free space", () => {
    test("is checked before the file is copied", async () => {
        const app = await startAppOnOtherDevice();
        app.services.files.setFreeBytes(1000000);

        await expect(restoreBackupFile(app, backupFile)).rejects.toMatchObject({
            code: "insufficientSpace"
        });
        expect(app.services.files.getCalls("copyFromUri")).toEqual([]);
    });

    test("is checked against the uncompressed size", async () => {
        const app = await startAppOnOtherDevice();
        const file = transformEntries(backupFile, (entries) => ({
            ...entries,
            "zeros.bin": [new Uint8Array(3000000), { level: 1 }]
        }));
        app.services.files.setFreeBytes(102000000);

        await expect(restoreBackupFile(app, file)).rejects.toMatchObject({
            code: "insufficientSpace"
        });
        expect(app.services.files.getCalls("copyFromUri")).toHaveLength(1);
    });
});

describe("parseManifest", () => {
    const parseMutatedManifest = (mutate) => () => {
        const copy = JSON.parse(JSON.stringify(manifest));
        mutate(copy.state, copy.state.albums[0].id);
        parseManifest(JSON.stringify(copy));
    };

    const appendPictures = (count, fields) => (state, albumId) => {
        const pictures = range(count).map((index) => ({
            ...getPictures(manifest)[0],
            id: createId(index),
            localPath: `pictures/${albumId}/${createId(index)}.jpg`,
            ...fields
        }));
        state.pictures[albumId].push(...chunk(pictures, 200));
    };

    test("refuses more pictures than the library holds", () => {
        const extraCount = MAX_PICTURE_COUNT + 1 - getPictures(manifest).length;

        expect(parseMutatedManifest(appendPictures(extraCount))).toThrow(
            'tooManyPictures: {"pictureCount":50001}'
        );
    });

    test("refuses more albums than the library holds", () => {
        const addAlbums = ({ albums }) =>
            albums.push(
                ...range(MAX_ALBUM_COUNT).map((index) => ({
                    ...albums[0],
                    id: createId(index)
                }))
            );

        expect(parseMutatedManifest(addAlbums)).toThrow("tooLarge");
    });

    test("refuses a chunk that storage could not read back", () => {
        const text = "語".repeat(2000);

        expect(
            parseMutatedManifest(
                appendPictures(200, { sourceUri: text, sourceKey: text })
            )
        ).toThrow("tooLarge");
    });

    test("refuses two albums that share a directory", () => {
        const shareDirectory = (state, albumId) => {
            const picture = getPictures({ state }).at(-1);
            picture.localPath = `pictures/${albumId}/${picture.id}.jpg`;
        };

        expect(parseMutatedManifest(shareDirectory)).toThrow("invalidReference");
    });
});

describe("a fuzzed manifest", () => {
    /** Returns `[parent, key]` for every value below `node`. */
    const listSlots = (node) =>
        Object.entries(node).flatMap(([key, value]) => [
            [node, key],
            ...(value && typeof value === "object" ? listSlots(value) : [])
        ]);

    const mutation = fc.record({
        kind: fc.constantFrom("replace", "delete", "copy", "rename"),
        slotIndex: fc.noBias(fc.nat()),
        sourceIndex: fc.noBias(fc.nat()),
        value: fc.oneof(
            fc.jsonValue({ maxDepth: 2 }),
            fc.constantFrom(
                null,
                true,
                0,
                1,
                -1,
                2 ** 53,
                "",
                "..",
                "__proto__",
                "constructor",
                createId(1),
                [],
                [[]],
                {}
            )
        )
    });

    const applyMutation = (root, { kind, slotIndex, sourceIndex, value }) => {
        const slots = listSlots(root);
        const [parent, key] = slots[slotIndex % slots.length];
        const [sourceParent, sourceKey] = slots[sourceIndex % slots.length];
        const clone = (original) => JSON.parse(JSON.stringify(original));
        if (kind === "replace") parent[key] = clone(value);
        if (kind === "copy") parent[key] = clone(sourceParent[sourceKey]);
        if (kind === "rename") {
            Object.defineProperty(parent, JSON.stringify(value).replaceAll('"', ""), {
                value: parent[key],
                enumerable: true,
                writable: true,
                configurable: true
            });
        }
        if (kind === "rename" || kind === "delete") delete parent[key];
    };

    test("is refused without a change, or gives a valid state", async () => {
        const app = await startAppOnOtherDevice({ pictureCount: 1 });
        const consoleError = jest.spyOn(console, "error");

        await fc.assert(
            fc.asyncProperty(
                fc.array(mutation, { minLength: 1, maxLength: 3 }),
                async (mutations) => {
                    const expectedData = readDeviceData(app);
                    const file = mutateManifest(backupFile, (root) =>
                        mutations.forEach((item) => applyMutation(root, item))
                    );

                    const error = await restoreBackupFile(app, file).catch(
                        (error) => error
                    );

                    if (error) {
                        expect(error).toBeInstanceOf(BackupError);
                        // An unexpected exception is reported as a failed write.
                        expect(error.code).not.toBe("writeFailed");
                        expect(readDeviceData(app)).toEqual(expectedData);
                    } else {
                        expect(
                            storedStateSchema.safeParse(readDeviceData(app).state).error
                        ).toBeUndefined();
                    }
                    expect(consoleError).not.toHaveBeenCalled();
                }
            ),
            { seed: 7, numRuns: 200 }
        );
    });
});
