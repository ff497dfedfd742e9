import ConfirmDialog from "./ConfirmDialog";

/** Takes the `dialogProps` of `useDiscardGuard`. */
const DiscardDialog = (props) => (
    <ConfirmDialog
        destructive
        title="Discard changes?"
        message="Your changes haven’t been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        {...props}
    />
);

export default DiscardDialog;
