import { screen } from "@testing-library/react-native";

import { DESIGN_CATALOG } from "@/designs/catalog";

import { getCellLabels } from "../support/albumScreens";
import { pressButton, pressControl } from "../support/controls";
import { getDesignDifference } from "../support/designPixels";
import {
    enterColorCode,
    getPicturesByAlbumName,
    pressUntilText
} from "../support/designScreens";
import { renderApp } from "../support/renderApp";

test("check 11: a recoloured design reaches the gallery as a PNG, and an album", async () => {
    const { store, services } = await renderApp({ name: "Night", pictureCount: 1 });
    const [design] = DESIGN_CATALOG;
    const expectedDesign = { ...design, colors: design.colors.with(1, "#00ff66") };

    await pressControl("tab", "Designs");
    await pressButton(new RegExp(`^${design.name},`));
    await pressButton("Edit");
    await pressButton(/^Colour 2/);
    await enterColorCode("#00FF66");
    await pressButton("Done");
    await pressUntilText("Save PNG", "Saved to your gallery");

    const images = services.gallery.getImages();
    expect(images).toHaveLength(1);
    expect(String.fromCharCode(...images[0].bytes.subarray(1, 4))).toBe("PNG");
    expect(getDesignDifference(images[0].bytes, expectedDesign)).toBe(0);
    expect(getDesignDifference(images[0].bytes, design)).toBeGreaterThan(0);

    await pressButton("Add to album");
    await pressUntilText("Night, 1 picture", "Added to Night");
    await pressButton("Back");
    await pressButton("Back");
    await pressControl("tab", "Albums");
    await pressButton(/^Night, 2 pictures/);

    expect(getCellLabels()).toEqual(["Picture 1", "Picture 2"]);
    const { localPath } = getPicturesByAlbumName(store, "Night")[1];
    expect(await services.files.readBytes(localPath)).toEqual(images[0].bytes);
    expect(screen.queryByText("Discard changes?")).toBeNull();
});
