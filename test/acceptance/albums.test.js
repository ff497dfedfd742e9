import { screen } from "@testing-library/react-native";

import { getCellLabels, reopenApp } from "../support/albumScreens";
import { enterName, pressButton, pressControl } from "../support/controls";
import { createPhotos } from "../support/photos";
import { renderApp } from "../support/renderApp";

test("check 1: a fresh install shows the empty state and Create album", async () => {
    await renderApp();

    expect(screen.getByRole("tab", { name: "Albums" })).toBeSelected();
    expect(screen.getByText("A fresh wallpaper, every time")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Create album" })).toBeEnabled();
});

test("check 2: an album saved with 3 picked photos shows 3 pictures and the count 3", async () => {
    const { services } = await renderApp();
    services.pickers.queuePhotos(createPhotos(3));

    await pressButton("Create album");
    enterName("Night");
    await pressControl("radio", "Pick photos");
    await pressButton("Save");

    expect(await screen.findByText("3 pictures · Shuffle")).toBeOnTheScreen();
    expect(getCellLabels()).toEqual(["Picture 1", "Picture 2", "Picture 3"]);
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Night, 3 pictures" })).toBeOnTheScreen();
});

test("check 10: a photo added to a followed folder raises the count on reopening", async () => {
    const { services } = await renderApp();
    services.directories.addFiles("Camera", createPhotos(2));
    services.pickers.queueDirectory("Camera");
    await pressButton("Create album");
    enterName("Camera roll");
    await pressControl("radio", "Follow folder");
    await pressButton("Save");
    await screen.findByText("2 pictures · Shuffle");
    await pressButton("Back");

    services.directories.addFiles("Camera", createPhotos(1));
    await reopenApp();

    expect(
        await screen.findByRole("button", {
            name: "Camera roll, 3 pictures, Follows folder"
        })
    ).toBeOnTheScreen();
});
