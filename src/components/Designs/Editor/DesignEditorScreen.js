import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import DarkTheme from "@/components/Common/DarkTheme";
import NotFoundScreen from "@/components/Shell/NotFoundScreen";
import { DESIGN_CATALOG } from "@/designs/catalog";
import { createRandomDesign } from "@/designs/randomDesign";
import { useServices } from "@/hooks/useServices";

import DesignEditor from "./DesignEditor";

/** Edits the catalog design with `designId`, or a random design without that parameter. */
const DesignEditorScreen = () => {
    const { designId } = useLocalSearchParams();
    const { random } = useServices();
    const [design] = useState(() =>
        designId
            ? DESIGN_CATALOG.find(({ id }) => id === designId)
            : createRandomDesign({
                  id: random.createId(),
                  getRandomNumber: random.getNumber
              })
    );

    if (!design) return <NotFoundScreen />;

    return (
        <DarkTheme>
            <DesignEditor originalDesign={design} />
        </DarkTheme>
    );
};

export default DesignEditorScreen;
