import { useState } from "react";

import Button from "@/components/Common/Button";

import StarterSheet from "./StarterSheet";

const StartWithDesignsButton = () => {
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <>
            <Button
                variant="secondary"
                icon="shape-outline"
                label="Start with designs"
                onPress={() => setIsSheetVisible(true)}
            />
            <StarterSheet
                visible={isSheetVisible}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
};

export default StartWithDesignsButton;
