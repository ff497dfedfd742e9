const fs = require("node:fs");

const FONT_PATH =
    require.resolve("@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf");
const GAP = 8;
const LINE_HEIGHT = 16;
const LABEL_HEIGHT = LINE_HEIGHT * 2 + 4;

/** Returns the PNG bytes of a grid of `cells`, each `{ design, labels }` with two labels. */
const renderContactSheet = ({ Skia, renderDesign }, { cells, cellSize, columnCount }) => {
    const columnWidth = cellSize.width + GAP;
    const rowHeight = cellSize.height + LABEL_HEIGHT + GAP;
    const surface = Skia.Surface.Make(
        Math.min(columnCount, cells.length) * columnWidth + GAP,
        Math.ceil(cells.length / columnCount) * rowHeight + GAP
    );
    const canvas = surface.getCanvas();
    const fontData = Skia.Data.fromBytes(fs.readFileSync(FONT_PATH));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontData);
    const font = Skia.Font(typeface, 13);
    const textPaint = Skia.Paint();
    textPaint.setColor(Skia.Color("#f2f4f8"));
    canvas.clear(Skia.Color("#3b3f47"));

    cells.forEach(({ design, labels }, index) => {
        const x = GAP + (index % columnCount) * columnWidth;
        const y = GAP + Math.floor(index / columnCount) * rowHeight;
        const image = renderDesign(design, cellSize);
        canvas.drawImage(image, x, y);
        image.dispose();
        labels.forEach((label, lineIndex) => {
            const baselineY = y + cellSize.height + LINE_HEIGHT * (lineIndex + 1);
            canvas.drawText(label, x, baselineY, textPaint, font);
        });
    });

    const sheet = surface.makeImageSnapshot();
    const bytes = sheet.encodeToBytes();
    [sheet, textPaint, font, typeface, surface].forEach((object) => object.dispose());
    return bytes;
};

module.exports = { renderContactSheet };
