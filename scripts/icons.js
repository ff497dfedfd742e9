// Draws every image in assets/. Run it with `npm run icons` and commit the result.
const fs = require("node:fs");
const path = require("node:path");

const { LOGO_SIZE, drawLogo } = require("./icons/logo");
const {
    PROJECT_DIRECTORY,
    createModuleLoader,
    loadSkia
} = require("./support/moduleLoader");

const ICON_PIXELS = 1024;

// `zoom` 1 keeps the logo inside an adaptive icon's safe circle.
const ICONS = [
    { fileName: "icon.png", zoom: 1.4, hasBackground: true },
    { fileName: "adaptive-icon.png", zoom: 0.92 },
    { fileName: "monochrome-icon.png", zoom: 0.92, isMonochrome: true },
    { fileName: "splash-icon.png", zoom: 1.5 }
];

// The phone cards of the first-run screen, which must appear without a render at start.
const CARD_SIZE = { width: 480, height: 1000 };
const CARD_JPEG_QUALITY = 82;
const CARD_DESIGN_NAMES = { left: "Dunes", center: "Reeded Glass", right: "Malachite" };

const writeAsset = (fileName, bytes) => {
    const filePath = path.join(PROJECT_DIRECTORY, "assets", fileName);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, bytes);
    console.log(filePath);
};

const writeAssets = async () => {
    const skia = await loadSkia();
    const loadModule = createModuleLoader({ skia });
    const { renderImage } = loadModule("src/rendering/skiaResources.js");
    const { DESIGN_CATALOG } = loadModule("src/designs/catalog.js");
    const { renderDesign } = loadModule("src/designs/renderDesign.js");
    const { DARK_COLORS } = loadModule("src/theme/tokens.js");

    for (const { fileName, zoom, hasBackground, isMonochrome } of ICONS) {
        const image = renderImage(
            { width: ICON_PIXELS, height: ICON_PIXELS },
            (canvas) => {
                const scale = (zoom * ICON_PIXELS) / LOGO_SIZE;
                canvas.clear(
                    skia.Skia.Color(hasBackground ? DARK_COLORS.background : "#00000000")
                );
                canvas.translate(ICON_PIXELS / 2, ICON_PIXELS / 2);
                canvas.scale(scale, scale);
                canvas.translate(-LOGO_SIZE / 2, -LOGO_SIZE / 2);
                drawLogo(skia, canvas, { isMonochrome });
            }
        );
        writeAsset(fileName, image.encodeToBytes());
    }

    for (const [position, name] of Object.entries(CARD_DESIGN_NAMES)) {
        const design = DESIGN_CATALOG.find((candidate) => candidate.name === name);
        const image = renderDesign(design, CARD_SIZE);
        writeAsset(
            `first-run/${position}.jpg`,
            image.encodeToBytes(skia.ImageFormat.JPEG, CARD_JPEG_QUALITY)
        );
    }
};

writeAssets().catch((error) => {
    console.error(error);
    process.exitCode = 1;
});
