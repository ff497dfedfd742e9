import ListRow from "@/components/Common/ListRow";

import { useStartRestore } from "./restoreContext";

const RestoreRow = () => (
    <ListRow icon="tray-arrow-down" title="Restore" onPress={useStartRestore()} />
);

export default RestoreRow;
