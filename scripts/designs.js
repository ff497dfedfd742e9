const { chunk } = require("es-toolkit");
const fs = require("node:fs");
const path = require("node:path");
const { parseArgs } = require("node:util");

const {
    createCatalogCell,
    createSliderCells,
    createVariationCells
} = require("./designs/cells");
const { renderContactSheet } = require("./designs/contactSheet");
const { measureDesign } = require("./designs/timings");
const {
    PROJECT_DIRECTORY,
    createModuleLoader,
    loadSkia
} = require("./support/moduleLoader");

const USAGE = `Usage: npm run designs -- [view] [options]

Views:
  catalog      every design, labelled, in catalog order (default)
  full         each template at 1080x2400, four to a sheet
  sliders      each template at the slider extremes and with 2 to 5 colors
  variations   each template with 10 seeds and palettes
  timings      CPU time of each template's thumbnail and slowest full-size render

Options:
  --family NAME[,NAME]      only these families
  --template NAME[,NAME]    only these templates
  --output-directory PATH   default: output/designs`;

const OPTIONS = {
    family: { type: "string" },
    template: { type: "string" },
    "output-directory": {
        type: "string",
        default: path.join(PROJECT_DIRECTORY, "output/designs")
    },
    help: { type: "boolean" }
};
const CELL_SIZE = { width: 216, height: 480 };
const FULL_SIZE = { width: 1080, height: 2400 };
const GRID_LAYOUT = { cellSize: CELL_SIZE, columnCount: 10, rowCount: 3 };
const FULL_LAYOUT = { cellSize: FULL_SIZE, columnCount: 4, rowCount: 1 };

/** Returns each template's first catalog design, or a default for one that has none yet. */
const getTemplateDesigns = ({ TEMPLATES, DESIGN_CATALOG, PALETTES }) =>
    Object.entries(TEMPLATES).flatMap(([family, templates]) =>
        Object.keys(templates).map((template) => ({
            name: "Default",
            family,
            template,
            colors: PALETTES[0].colors,
            size: 0.5,
            weight: 0.5,
            seed: 1,
            ...DESIGN_CATALOG.find((design) => design.template === template)
        }))
    );

const writeContactSheets = async () => {
    const { values, positionals } = parseArgs({
        options: OPTIONS,
        allowPositionals: true
    });
    if (values.help) return console.log(USAGE);
    const [view = "catalog"] = positionals;

    const skia = await loadSkia();
    const loadModule = createModuleLoader({ skia });
    const { DESIGN_CATALOG } = loadModule("src/designs/catalog.js");
    const { PALETTES } = loadModule("src/designs/palettes.js");
    const { renderDesign } = loadModule("src/designs/renderDesign.js");
    const { TEMPLATES } = loadModule("src/designs/templates/index.js");

    const isSelected = (design) =>
        ["family", "template"].every(
            (key) => !values[key] || values[key].split(",").includes(design[key])
        );
    const designs = getTemplateDesigns({ TEMPLATES, DESIGN_CATALOG, PALETTES }).filter(
        isSelected
    );
    if (designs.length === 0) {
        throw new Error("No template matches --family and --template");
    }

    if (view === "timings") {
        const { getThumbnailSize } = loadModule(
            "src/operations/designs/thumbnailFiles.js"
        );
        const sizes = { thumbnailSize: getThumbnailSize(FULL_SIZE), fullSize: FULL_SIZE };
        return console.table(
            designs.map((design) => measureDesign(renderDesign, design, sizes))
        );
    }

    const cells = {
        catalog: DESIGN_CATALOG.filter(isSelected).map(createCatalogCell),
        full: designs.map(createCatalogCell),
        sliders: designs.flatMap((design) => createSliderCells(design, PALETTES)),
        variations: designs.flatMap((design, index) =>
            createVariationCells(design, PALETTES, index)
        )
    }[view];
    if (!cells) throw new Error(`Unknown view "${view}"\n\n${USAGE}`);

    const layout = view === "full" ? FULL_LAYOUT : GRID_LAYOUT;
    fs.mkdirSync(values["output-directory"], { recursive: true });
    chunk(cells, layout.columnCount * layout.rowCount).forEach((sheetCells, index) => {
        const sheetPath = path.join(
            values["output-directory"],
            `${view}-${index + 1}.png`
        );
        const renderer = { Skia: skia.Skia, renderDesign };
        fs.writeFileSync(
            sheetPath,
            renderContactSheet(renderer, { ...layout, cells: sheetCells })
        );
        console.log(sheetPath);
    });
};

writeContactSheets().catch((error) => {
    console.error(error);
    process.exitCode = 1;
});
