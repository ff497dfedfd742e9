import { useState } from "react";
import { Keyboard } from "react-native";

import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useOperation } from "@/hooks/useOperation";

import Button from "./Button";
import ConfirmDialog from "./ConfirmDialog";
import DiscardDialog from "./DiscardDialog";
import Header from "./Header";
import IconButton from "./IconButton";
import Screen from "./Screen";

/**
 * A form that closes once it is saved or deleted, and asks before it discards edits.
 * `getSaveOperation()` returns a thunk, or null when a field is invalid. `deletion` is
 * { label, title, message, operation } for an item that can be deleted.
 */
const EditorScreen = ({ title, hasEdits, getSaveOperation, deletion, children }) => {
    const runOperation = useOperation();
    const { dialogProps, leaveScreen } = useDiscardGuard(hasEdits);
    const [isBusy, setIsBusy] = useState(false);
    const [isConfirming, setIsConfirming] = useState(false);

    const runAndLeave = async (operation) => {
        if (!operation || isBusy) return;
        setIsConfirming(false);
        setIsBusy(true);
        const { ok } = await runOperation(operation);
        if (ok) leaveScreen();
        else setIsBusy(false);
    };

    // The keyboard would cover a field's error, and the snackbar of a failed save.
    const submitForm = () => {
        Keyboard.dismiss();
        runAndLeave(getSaveOperation());
    };

    const deleteButton = deletion && (
        <IconButton
            icon="trash-can-outline"
            label={deletion.label}
            onPress={() => setIsConfirming(true)}
        />
    );

    return (
        <Screen
            scrollable
            header={<Header title={title} actions={deleteButton} />}
            footer={<Button label="Save" loading={isBusy} onPress={submitForm} />}
        >
            {children}
            {deletion && (
                <ConfirmDialog
                    destructive
                    visible={isConfirming}
                    title={deletion.title}
                    message={deletion.message}
                    confirmLabel="Delete"
                    onConfirm={() => runAndLeave(deletion.operation)}
                    onDismiss={() => setIsConfirming(false)}
                />
            )}
            <DiscardDialog {...dialogProps} />
        </Screen>
    );
};

export default EditorScreen;
