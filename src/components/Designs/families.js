import { DESIGN_CATALOG } from "@/designs/catalog";

export const ALL_FAMILIES = "all";

export const FAMILY_LABELS = {
    [ALL_FAMILIES]: "All",
    gradient: "Gradient",
    mesh: "Mesh",
    pattern: "Pattern",
    curve: "Curve",
    fractal: "Fractal",
    spirograph: "Spirograph"
};

export const getFamilyDesigns = (family) =>
    family === ALL_FAMILIES
        ? DESIGN_CATALOG
        : DESIGN_CATALOG.filter((design) => design.family === family);
