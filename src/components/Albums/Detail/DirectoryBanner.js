import Banner from "@/components/Common/Banner";
import { isolateText } from "@/utils/isolateText";

/** Says why a followed directory adds no pictures. Renders nothing while it does. */
const DirectoryBanner = ({ album, actions }) => {
    if (album.accessLost) {
        return (
            <Banner
                icon="folder-alert-outline"
                title="Access lost – reselect folder"
                message={`Wallturn can no longer see ${isolateText(album.folderName)}. The pictures that are already here stay.`}
                actionLabel="Reselect folder"
                onAction={actions.directoryPicker.pickDirectory}
            />
        );
    }
    if (album.scanPaused) {
        return (
            <Banner
                tone="info"
                icon="pause-circle-outline"
                title="Copying is paused"
                message={`No more photos are added from ${isolateText(album.folderName)} until you resume.`}
                actionLabel="Resume"
                onAction={actions.rescanDirectory}
            />
        );
    }
    return null;
};

export default DirectoryBanner;
