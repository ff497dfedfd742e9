import { useState } from "react";

import ConfirmDialog from "@/components/Common/ConfirmDialog";
import TextField from "@/components/Common/TextField";

import { parseColorCode } from "./colorList";

/** Mount it to ask for an exact colour; `onSubmit` receives "#rrggbb". */
const ColorCodeDialog = ({ initialColor, onSubmit, onDismiss }) => {
    const [text, setText] = useState(initialColor.toUpperCase());
    const [error, setError] = useState(null);

    const changeText = (newText) => {
        setText(newText);
        setError(null);
    };

    const submitText = () => {
        const color = parseColorCode(text);
        if (color) onSubmit(color);
        else setError("Enter a code such as #FFA96B");
    };

    return (
        <ConfirmDialog
            visible
            title="Enter a colour"
            confirmLabel="Use colour"
            onConfirm={submitText}
            onDismiss={onDismiss}
        >
            <TextField
                autoFocus
                selectTextOnFocus
                autoCapitalize="characters"
                autoCorrect={false}
                label="Colour code"
                value={text}
                error={error}
                onChangeText={changeText}
                onSubmitEditing={submitText}
            />
        </ConfirmDialog>
    );
};

export default ColorCodeDialog;
