import { ActivityIndicator } from "react-native";

import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import { useColors } from "@/theme/useColors";

const BusyRow = ({ icon, title }) => {
    const colors = useColors();
    const indicator = (
        <ActivityIndicator accessibilityLabel="Working" color={colors.accent} />
    );

    return (
        <RowGroup>
            <ListRow icon={icon} title={title} trailing={indicator} />
        </RowGroup>
    );
};

export default BusyRow;
