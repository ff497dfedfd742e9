import Button from "./Button";
import Dialog from "./Dialog";

const ConfirmDialog = ({
    confirmLabel,
    cancelLabel = "Cancel",
    destructive = false,
    onConfirm,
    onDismiss,
    ...props
}) => (
    <Dialog
        onDismiss={onDismiss}
        actions={
            <>
                <Button variant="text" label={cancelLabel} onPress={onDismiss} />
                <Button
                    variant={destructive ? "danger" : "text"}
                    label={confirmLabel}
                    onPress={onConfirm}
                />
            </>
        }
        {...props}
    />
);

export default ConfirmDialog;
