import { useSelector, useStore } from "react-redux";

import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import Sheet from "@/components/Common/Sheet";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { chooseSource } from "@/operations/schedule";
import { showMessage } from "@/state/reducers/sessionReducer";

import { describeAssignment, describeDefaultSource } from "./assignmentText";

const UseOnSheet = ({ album, visible, onDismiss }) => {
    const store = useStore();
    const runOperation = useOperation();
    const { clock } = useServices();
    const homeText = useSelector((state) => describeDefaultSource(state, "home"));
    const lockText = useSelector((state) => describeDefaultSource(state, "lock"));

    const assignAlbum = async (screens) => {
        onDismiss();
        const { ok } = await runOperation(chooseSource({ screens, albumId: album.id }));
        if (!ok) return;
        const text = describeAssignment(store.getState(), {
            album,
            screens,
            now: clock.now()
        });
        store.dispatch(showMessage(text));
    };

    const renderRow = (screens, rowProps) => (
        <ListRow trailing={null} onPress={() => assignAlbum(screens)} {...rowProps} />
    );

    return (
        <Sheet
            visible={visible}
            title={`Use “${album.name}” on`}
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
