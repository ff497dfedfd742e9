import Button from "@/components/Common/Button";
import Dialog from "@/components/Common/Dialog";
import { useServices } from "@/hooks/useServices";

const EXPLANATIONS = {
    denied: {
        title: "Wallturn can’t open your photos",
        message:
            "Allow access so that you can pick pictures. Wallturn sees only the ones you pick, and they stay on your phone."
    },
    storageFull: {
        title: "Phone storage is full",
        message: "Free up some space, then try again."
    }
};

/** Explains why the picker failed. Takes the result of `usePhotoPicker`. */
const PhotoPickerDialog = ({ failure, pickPhotos, clearFailure }) => {
    const { wallpaper } = useServices();
    if (!failure) return null;

    const actions = (
        <>
            <Button variant="text" label="Not now" onPress={clearFailure} />
            {failure === "denied" && (
                <Button
                    variant="text"
                    label="Settings"
                    accessibilityLabel="Open app settings"
                    onPress={() => wallpaper.openAppSettings()}
                />
            )}
            <Button variant="text" label="Retry" onPress={pickPhotos} />
        </>
    );

    return (
        <Dialog
            visible
            actions={actions}
            onDismiss={clearFailure}
            {...EXPLANATIONS[failure]}
        />
    );
};

export default PhotoPickerDialog;
