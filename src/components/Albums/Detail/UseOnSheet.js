import { useSelector, useStore } from "react-redux";

import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import Sheet from "@/components/Common/Sheet";
import { useTextContext } from "@/components/Schedule/useTextContext";
import { useOperation } from "@/hooks/useOperation";
import { chooseSource } from "@/operations/schedule";
import { showMessage } from "@/state/reducers/sessionReducer";

import { describeAssignment, describeDefaultSource } from "./assignmentText";

const UseOnSheet = ({ album, visible, onDismiss }) => {
    const store = useStore();
    const runOperation = useOperation();
    const context = useTextContext();
    const homeText = useSelector((state) => describeDefaultSource(state, "home"));
    const lockText = useSelector((state) => describeDefaultSource(state, "lock"));

    const assignAlbum = async (screens) => {
        onDismiss();
        const choice = { screens, albumId: album.id };
        const { ok } = await runOperation(chooseSource(choice));
        if (!ok) return;
        store.dispatch(
            showMessage(describeAssignment(store.getState(), choice, context))
        );
    };

    const renderRow = (screens, rowProps) => (
        <ListRow trailing={null} onPress={() => assignAlbum(screens)} {...rowProps} />
    );

    return (
        <Sheet
            visible={visible}
            title="Use this album on"
            subtitle="Choose when it changes in Schedule."
            onDismiss={onDismiss}
        >
            <RowGroup>
                {renderRow(["home"], {
                    icon: "home-outline",
                    title: "Home screen",
                    subtitle: homeText
                })}
                {renderRow(["lock"], {
                    icon: "lock-outline",
                    title: "Lock screen",
                    subtitle: lockText
                })}
                {renderRow(["home", "lock"], {
                    icon: "cellphone",
                    title: "Both screens"
                })}
            </RowGroup>
        </Sheet>
    );
};

export default UseOnSheet;
