import Button from "@/components/Common/Button";
import Dialog from "@/components/Common/Dialog";

const NoticeDialog = ({ dismissLabel = "OK", onDismiss, ...props }) => (
    <Dialog
        visible
        onDismiss={onDismiss}
        actions={<Button variant="text" label={dismissLabel} onPress={onDismiss} />}
        {...props}
    />
);

export default NoticeDialog;
