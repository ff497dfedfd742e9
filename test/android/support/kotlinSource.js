import { findCaptures, readProjectFile } from "./projectFiles";

export const MODULE_DIRECTORY = "modules/wallpaper/android/src/main";

export const readKotlinFile = (name) =>
    readProjectFile(`${MODULE_DIRECTORY}/java/app/wallturn/wallpaper/${name}.kt`);

/** Returns the JavaScript value of each entry of the enum class in `source`. */
export const findEnumValues = (source) => findCaptures(source, /^ {4}[A-Z_]+\("(\w+)"/gm);

/** Returns `{ [functionName]: ["String", "Uri?", ...] }` from the module's definition. */
export const getKotlinSignatures = () => {
    const definitions = readKotlinFile("WallpaperModule").matchAll(
        /AsyncFunction(?:<.+>)?\("(\w+)"\)(?: Coroutine)? \{(?: (.+) ->)?/g
    );
    return Object.fromEntries(
        [...definitions].map(([, name, parameters]) => [
            name,
            parameters?.split(", ").map((parameter) => parameter.split(": ")[1]) ?? []
        ])
    );
};
