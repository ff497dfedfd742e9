import Button from "@/components/Common/Button";

import { useStartRestore } from "./restoreContext";

const RestoreButton = () => (
    <Button variant="text" label="Restore a backup" onPress={useStartRestore()} />
);

export default RestoreButton;
