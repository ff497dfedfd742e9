import Dialog from "@/components/Common/Dialog";
import ProgressBar from "@/components/Common/ProgressBar";

const ProgressDialog = ({ title, progress }) => (
    <Dialog visible title={title} message="Keep Wallturn open until this finishes.">
        <ProgressBar label={title} progress={progress} />
    </Dialog>
);

export default ProgressDialog;
