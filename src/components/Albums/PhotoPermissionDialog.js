import Button from "@/components/Common/Button";
import Dialog from "@/components/Common/Dialog";
import { useServices } from "@/hooks/useServices";

/** Takes the result of `usePhotoPicker`. */
const PhotoPermissionDialog = ({ isDenied, pickPhotos, clearDenial }) => {
    const { wallpaper } = useServices();

    return (
        <Dialog
            visible={isDenied}
            title="Wallturn can’t open your photos"
            message="Allow access so that you can pick pictures. Wallturn sees only the ones you pick, and they stay on your phone."
            onDismiss={clearDenial}
            actions={
                <>
                    <Button variant="text" label="Not now" onPress={clearDenial} />
                    <Button
                        variant="text"
                        label="Settings"
                        accessibilityLabel="Open app settings"
                        onPress={() => wallpaper.openAppSettings()}
                    />
                    <Button variant="text" label="Retry" onPress={pickPhotos} />
                </>
            }
        />
    );
};

export default PhotoPermissionDialog;
