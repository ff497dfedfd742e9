import { act, fireEvent, screen } from "@testing-library/react-native";

import { selectAlbumPictures } from "@/state/selectors/pictures";

import { pressButton } from "./controls";

export const getPicturesByAlbumName = (store, albumName) => {
    const state = store.getState();
    return selectAlbumPictures(
        state,
        state.albums.find(({ name }) => name === albumName).id
    );
};

/** Presses a button whose operation waits on a timer, until `text` reports its result. */
export const pressUntilText = async (label, text) => {
    fireEvent.press(screen.getByLabelText(label));
    await screen.findByText(text);
    await act(async () => {});
};

/** Types `code` for the colour whose picker is open. */
export const enterColorCode = async (code) => {
    await pressButton(/^Enter a colour code/);
    fireEvent.changeText(screen.getByLabelText("Colour code"), code);
    await pressButton("Use colour");
};
