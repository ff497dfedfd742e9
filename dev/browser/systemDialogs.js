import { chooseFiles, choosePhotos } from "./fileTransfer";

import "./systemUi.css";

export const CAMERA_DIRECTORY = "Camera";
const DIRECTORY_NAMES = [CAMERA_DIRECTORY, "Downloads"];

/** Shows a modal form, and returns its FormData, or null for Cancel. */
const showDialog = (title, fieldsHtml) =>
    new Promise((resolve) => {
        const dialog = document.createElement("dialog");
        dialog.className = "system-dialog";
        dialog.ariaLabel = title;
        dialog.innerHTML = `<form method="dialog"><h2>${title}</h2>${fieldsHtml}
            <footer><button value="ok">OK</button>
            <button formnovalidate>Cancel</button></footer></form>`;
        dialog.onclose = () => {
            resolve(dialog.returnValue === "ok" ? new FormData(dialog.firstChild) : null);
            dialog.remove();
        };
        document.body.append(dialog);
        dialog.showModal();
    });

const chooseDirectory = async () => {
    const options = DIRECTORY_NAMES.map(
        (name) =>
            `<label><input type="radio" name="name" value="${name}" required>${name}</label>`
    );
    return (await showDialog("Choose a folder", options.join("")))?.get("name");
};

const chooseTime = async (time) => {
    const field = `<input type="time" name="time" aria-label="Time" value="${time}" required>`;
    return (await showDialog("Select time", field))?.get("time");
};

/** What the preview shows in place of Android's own screens. */
export const systemDialogs = {
    pickPhotos: choosePhotos,
    pickBackupFile: async () => (await chooseFiles({ accept: ".zip" }))[0],
    pickDirectory: chooseDirectory,
    pickTime: chooseTime,
    confirmLiveWallpaper: async () =>
        Boolean(
            await showDialog("Set wallpaper", "<p>Use Wallturn's live wallpaper?</p>")
        ),
    openSystemSettings: (pageName) => {
        showDialog("Android settings", `<p>The phone opens its "${pageName}" page.</p>`);
    }
};
