import { mapValues } from "es-toolkit";
import { z } from "zod";

import { findEnumValues, getKotlinSignatures, readKotlinFile } from "./kotlinSource";

const PRIMITIVE_SCHEMAS = {
    Boolean: z.boolean(),
    Long: z.number(),
    String: z.string(),
    Uri: z.string().regex(/^(file|content):\/\//)
};

const RECORD_FILES = { ModeShortcut: "Shortcuts", WidgetState: "WidgetState" };

/** Returns the zod schema of the JavaScript values that convert to `kotlinType`. */
const createSchema = (kotlinType) => {
    if (kotlinType.endsWith("?")) return createSchema(kotlinType.slice(0, -1)).nullable();
    if (kotlinType.startsWith("List<")) {
        return z.array(createSchema(kotlinType.slice(5, -1)));
    }
    if (kotlinType === "Screen") return z.enum(findEnumValues(readKotlinFile("Screen")));
    if (kotlinType in RECORD_FILES) {
        const source = readKotlinFile(RECORD_FILES[kotlinType]);
        const fields = [...source.matchAll(/@Field val (\w+): ([\w?]+)/g)];
        return z.strictObject(
            Object.fromEntries(fields.map(([, name, type]) => [name, createSchema(type)]))
        );
    }
    return PRIMITIVE_SCHEMAS[kotlinType];
};

/**
 * Returns a mock function for each function that the Kotlin source defines. It rejects
 * arguments that do not fit the Kotlin signature and otherwise calls
 * `implementations[name]`, if there is one.
 */
export const createNativeModule = (implementations) =>
    mapValues(getKotlinSignatures(), (parameterTypes, name) => {
        const argumentSchema = z.tuple(parameterTypes.map(createSchema));
        return jest.fn(async (...args) => {
            argumentSchema.parse(args);
            return implementations[name]?.(...args);
        });
    });
