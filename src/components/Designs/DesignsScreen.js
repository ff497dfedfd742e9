import { useRouter } from "expo-router";
import { useMemo, useState } from "react";

import IconButton from "@/components/Common/IconButton";
import Screen from "@/components/Common/Screen";
import TabHeader from "@/components/Common/TabHeader";

import DesignGrid from "./DesignGrid";
import FamilyFilter from "./FamilyFilter";
import { ALL_FAMILIES, getFamilyDesigns } from "./families";

const DesignsScreen = () => {
    const router = useRouter();
    const [family, setFamily] = useState(ALL_FAMILIES);
    const designs = useMemo(() => getFamilyDesigns(family), [family]);

    const openViewer = ({ id }) =>
        router.navigate({ pathname: "/viewer/design", params: { designId: id, family } });

    const randomButton = (
        <IconButton
            icon="dice-5-outline"
            label="Random design"
            onPress={() => router.navigate("/design-editor")}
        />
    );

    return (
        <Screen header={<TabHeader title="Designs" actions={randomButton} />}>
            <FamilyFilter value={family} onChange={setFamily} />
            {/* The key starts each family at the top. */}
            <DesignGrid key={family} designs={designs} onSelect={openViewer} />
        </Screen>
    );
};

export default DesignsScreen;
