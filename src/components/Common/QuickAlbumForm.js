import { useState } from "react";

import { useOperation } from "@/hooks/useOperation";
import { createAlbum } from "@/operations/albums";
import { getNameError } from "@/utils/names";

import Button from "./Button";
import ButtonRow from "./ButtonRow";
import TextField from "./TextField";

/** Asks only for a name, and creates an empty shuffled album. */
const QuickAlbumForm = ({ onCreated, onCancel }) => {
    const runOperation = useOperation();
    const [name, setName] = useState("");
    const [error, setError] = useState(null);
    const [isSaving, setIsSaving] = useState(false);

    const changeName = (text) => {
        setName(text);
        setError(null);
    };

    const submitForm = async () => {
        const nameError = getNameError(name);
        setError(nameError);
        if (nameError || isSaving) return;

        setIsSaving(true);
        // A sheet covers the snackbar, so the failure is shown under the field.
        const { ok, value: albumId } = await runOperation(
            createAlbum({ name, order: "shuffle", directory: null }),
            { onError: setError }
        );
        setIsSaving(false);
        if (ok) onCreated(albumId);
    };

    return (
        <>
            <TextField
                autoFocus
                label="Album name"
                value={name}
                error={error}
                onChangeText={changeName}
                onSubmitEditing={submitForm}
            />
            <ButtonRow>
                <Button variant="secondary" label="Cancel" onPress={onCancel} />
                <Button label="Create" disabled={isSaving} onPress={submitForm} />
            </ButtonRow>
        </>
    );
};

export default QuickAlbumForm;
