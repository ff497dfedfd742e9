import { useDispatch } from "react-redux";

import RestoreButton from "@/components/Backup/RestoreButton";
import Button from "@/components/Common/Button";
import { openApp } from "@/operations/lifecycle";

import ErrorScreen from "./ErrorScreen";

const UnreadableDataScreen = () => {
    const dispatch = useDispatch();
    return (
        <ErrorScreen
            icon="database-alert-outline"
            title="Your albums couldn’t be opened"
            message="Nothing has been changed or deleted. Try again, or restore a backup."
        >
            <Button label="Retry" onPress={() => dispatch(openApp())} />
            <RestoreButton />
        </ErrorScreen>
    );
};

export default UnreadableDataScreen;
