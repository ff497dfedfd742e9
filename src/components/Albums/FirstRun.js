import { useRouter } from "expo-router";

import RestoreButton from "@/components/Backup/RestoreButton";
import Button from "@/components/Common/Button";
import EmptyState from "@/components/Common/EmptyState";
import StartWithDesignsButton from "@/components/Designs/StartWithDesignsButton";

import PhoneCards from "./PhoneCards";

const FirstRun = () => {
    const router = useRouter();
    return (
        <EmptyState
            illustration={<PhoneCards />}
            title="A fresh wallpaper, every time"
            message="Put a few pictures in an album and they take turns. Everything stays on your phone."
        >
            <Button label="Create album" onPress={() => router.navigate("/albums/new")} />
            <StartWithDesignsButton />
            <RestoreButton />
        </EmptyState>
    );
};

export default FirstRun;
