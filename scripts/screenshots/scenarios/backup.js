import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { scenario } from "../fixtures";

const ALBUMS = [
    { name: "Travels", pictureCount: 4, screens: ["home"] },
    { name: "Phone camera", pictureCount: 2, directoryName: "Camera" }
];

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const TIME_RULE = {
    id: UNKNOWN_ID,
    screen: "home",
    albumId: UNKNOWN_ID,
    start: "09:00",
    end: "17:00",
    weekdays: 1,
    priority: 1
};

// The service call that fails, by state name.
const FAILED_CALLS = {
    "Unreadable file": ["files", "copyFromUri"],
    "Damaged archive": ["archive", "unzip"],
    "Write failed": ["files", "readText"]
};

const createZip = (entries) => ({ name: "backup.zip", bytes: zipSync(entries) });

/** Returns files that a restore refuses, by state name. */
const createRefusedFiles = (backupFile) => {
    const entries = unzipSync(backupFile.bytes);
    const replaceText = (pattern, replacement) => {
        const text = strFromU8(entries["manifest.json"]).replace(pattern, replacement);
        return createZip({ ...entries, "manifest.json": strToU8(text) });
    };
    return {
        "Newer version": replaceText('"schemaVersion":1', '"schemaVersion":2'),
        "Not a backup": createZip({ "notes.txt": strToU8("notes") }),
        "Truncated file": { ...backupFile, bytes: backupFile.bytes.slice(0, 1000) },
        "Missing pictures": createZip({ "manifest.json": entries["manifest.json"] }),
        "Invalid value": replaceText('"darken":0', '"darken":99'),
        "Invalid manifest": replaceText(/.$/, ""),
        "Invalid reference": replaceText(
            '"defaultAlbumId":null',
            `"defaultAlbumId":"${UNKNOWN_ID}"`
        ),
        "Too many rules": replaceText(
            '"timeRules":[]',
            `"timeRules":${JSON.stringify(Array(101).fill(TIME_RULE))}`
        ),
        "Unsafe path": replaceText('"localPath":"', '"localPath":"../')
    };
};

scenario("back up and restore", async ({ app, page, capture }) => {
    const pressButton = (name) => page.getByRole("button", { name, exact: true }).click();
    const pickBackup = async (file) => {
        await app.callService("pickers.queueBackupFile", file);
        await pressButton("Restore");
    };
    await app.open({ route: "/settings", albums: ALBUMS });

    await pressButton(/^Back up/);
    await capture("Back up");
    await app.callService("archive.pauseCalls", "zip");
    await pressButton(/^Share/);
    await capture("Backing up");
    await app.callService("archive.resumeCalls");
    await page.getByText("Backing up").waitFor({ state: "hidden" });
    const [backupFile] = await app.callService("sharing.getSharedFiles");

    await app.callService("archive.pauseCalls", "unzip");
    await pickBackup(backupFile);
    await capture("Checking");
    await app.callService("archive.resumeCalls");
    await page.getByText("Restore this backup?").waitFor();
    await capture("Confirmation");
    await pressButton("Replace everything");
    await page.getByText("Backup restored").waitFor();
    await capture("Reselect folders");
    await pressButton("Later");

    await app.callService("files.setFreeBytes", 40000000);
    await pressButton(/^Back up/);
    await pressButton(/^Share/);
    await capture("No space for a backup");
    await pressButton("OK");
    await pickBackup(backupFile);
    await capture("No space for a restore");
    await pressButton("OK");
    await app.callService("files.setFreeBytes", 20000000000);

    const captureRefusal = async (stateName, file) => {
        await pickBackup(file);
        await page.getByText("Couldn’t restore").waitFor();
        await capture(stateName);
        await pressButton("OK");
    };
    for (const [stateName, file] of Object.entries(createRefusedFiles(backupFile))) {
        await captureRefusal(stateName, file);
    }
    for (const [stateName, [serviceName, name]] of Object.entries(FAILED_CALLS)) {
        await app.callService(`${serviceName}.rejectNextCall`, new Error("EIO"), name);
        await captureRefusal(stateName, backupFile);
    }
});

scenario("restore on a new phone", async ({ app, page, capture }) => {
    const pressButton = (name) => page.getByRole("button", { name, exact: true }).click();
    const [{ albumId }] = await app.open({ route: "/settings", albums: [ALBUMS[0]] });
    const { pictures } = await app.getState();
    await app.callService("files.remove", pictures[albumId][0][3].localPath);
    await pressButton(/^Back up/);
    await pressButton(/^Share/);
    await page.getByText("Backup created").waitFor();
    await capture("Picture left out");
    await pressButton("OK");

    const [backupFile] = await app.callService("sharing.getSharedFiles");
    await app.dispatch("deleteAlbum", albumId);
    await app.navigate("/");
    await app.callService("pickers.queueBackupFile", backupFile);
    await pressButton("Restore a backup");
    await page.getByText("Restore this backup?").waitFor();
    await capture("First restore");
    await app.callService("files.pauseCalls", "move");
    await pressButton("Restore");
    await capture("Restoring");
    await app.callService("files.resumeCalls");
    await page.getByText("Backup restored").waitFor();
    await capture("Restored");
});
