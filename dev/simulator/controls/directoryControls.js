import { choosePhotos } from "../../browser/fileTransfer";
import { CAMERA_DIRECTORY } from "../../browser/systemDialogs";

export const getDirectoryControls = ({ preview }) => {
    const { directories } = preview.services;
    const hasAccess = directories.hasAccess(CAMERA_DIRECTORY);
    const toggleAccess = hasAccess ? directories.revokeAccess : directories.grantAccess;
    const addPhotos = (photos) => directories.addFiles(CAMERA_DIRECTORY, photos);

    return [
        {
            label: "Take a photo",
            runAction: () =>
                preview.createSamplePhotos({ count: 1, sky: "dusk" }).then(addPhotos)
        },
        { label: "Add files…", runAction: () => choosePhotos().then(addPhotos) },
        {
            label: "Access granted",
            isOn: hasAccess,
            runAction: () => toggleAccess(CAMERA_DIRECTORY)
        }
    ];
};
