import { z } from "zod";

import { EVERY_DAY } from "@/rotation/timeRules";
import { INTERVALS_MIN } from "@/utils/intervals";
import * as limits from "@/utils/limits";
import { getNameError } from "@/utils/names";

import { QUEUE_CHUNK_SIZE, RECORD_CHUNK_SIZE } from "./chunks";
import { findBrokenReference } from "./references";

const id = z.uuid();
const optionalId = id.nullable();
const timestamp = z.iso.datetime();
const count = z.int().nonnegative();
const unitValue = z.number().min(0).max(1);
const offset = z.number().min(-1).max(1);
// Android sets no limit on a document's URI or path.
const text = z.string();
const name = z.string().refine((value) => getNameError(value) === null, "Invalid name");
const screen = z.enum(["home", "lock"]);
const fit = z.enum(["fill", "blurFit"]);
const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const history = z.array(id).max(limits.MAX_HISTORY_LENGTH);

const createChunksSchema = (record, chunkSize) =>
    z.array(z.array(record).min(1).max(chunkSize));

const album = z.object({
    id,
    name,
    source: z.enum(["picked", "folder"]),
    folderUri: text.nullable(),
    folderName: text.nullable(),
    order: z.enum(["shuffle", "sequential"]),
    createdAt: timestamp,
    revision: count,
    accessLost: z.boolean(),
    scanPaused: z.boolean(),
    skippedCount: count
});

const crop = z.object({
    fit,
    scale: z.number().min(1).max(limits.MAX_CROP_SCALE),
    offsetX: offset,
    offsetY: offset
});

const design = z.object({
    id,
    family: z.string().max(40),
    template: z.string().max(40),
    colors: z
        .array(z.string().regex(/^#[\da-f]{6}$/i))
        .min(2)
        .max(5),
    size: unitValue,
    weight: unitValue,
    seed: z.int(),
    savedAt: timestamp
});

const picture = z.object({
    id,
    albumId: id,
    localPath: z.string().regex(/^pictures\/[\da-f-]{36}\/[\da-f-]{36}\.(jpg|png|webp)$/),
    sourceUri: text.nullable(),
    sourceKey: text.nullable(),
    width: z.int().positive(),
    height: z.int().positive(),
    starred: z.boolean(),
    origin: z.enum(["photo", "design"]),
    design: design.nullable(),
    addedAt: timestamp,
    crops: z.partialRecord(screen, crop)
});

const ignoredFile = z.object({
    sourceKey: text,
    reason: z.enum(["removed", "failed"]),
    size: z.number().nullable(),
    modifiedAt: z.number().nullable()
});

const screenConfig = z.object({
    screen,
    mirrorHome: z.boolean(),
    defaultAlbumId: optionalId,
    singlePictureId: optionalId,
    trigger: z.enum(["onLock", "timer"]),
    intervalMin: z.literal(INTERVALS_MIN),
    darken: count.max(limits.MAX_DARKEN),
    blur: count.max(limits.MAX_BLUR),
    grayscale: z.boolean(),
    clockShadeOnly: z.boolean(),
    crossfade: z.boolean(),
    defaultFit: fit,
    paused: z.boolean()
});

const timeRule = z.object({
    id,
    screen,
    albumId: id,
    start: clockTime,
    end: clockTime,
    weekdays: z.int().min(1).max(EVERY_DAY),
    priority: z.int()
});

const mode = z.object({
    id,
    kind: z.enum(["dnd", "dark", "charging", "manual"]),
    name,
    enabled: z.boolean(),
    active: z.boolean(),
    homeAlbumId: optionalId,
    lockAlbumId: optionalId,
    priority: z.int()
});

const rotation = z.object({
    sourceId: text.nullable(),
    currentPictureId: optionalId,
    lastChangedAt: timestamp.nullable(),
    history,
    forwardHistory: history,
    renderedPath: z
        .string()
        .regex(/^rendered\/[\w-][\w.-]*$/)
        .nullable(),
    errorCode: z.enum(["setFailed", "unreadable", "writeFailed"]).nullable(),
    cursors: z.record(id, z.object({ position: count, albumRevision: count }))
});

/** The stored slices of schemaVersion 1. A broken reference is a "custom" issue. */
export const storedStateSchema = z
    .object({
        albums: z.array(album).max(limits.MAX_ALBUM_COUNT),
        pictures: z.record(id, createChunksSchema(picture, RECORD_CHUNK_SIZE)),
        ignoredFiles: z.record(id, createChunksSchema(ignoredFile, RECORD_CHUNK_SIZE)),
        queues: z.record(text, createChunksSchema(id, QUEUE_CHUNK_SIZE)),
        screens: z.object({
            home: screenConfig.extend({
                screen: z.literal("home"),
                mirrorHome: z.literal(false)
            }),
            lock: screenConfig.extend({ screen: z.literal("lock") })
        }),
        timeRules: z.array(timeRule).max(limits.MAX_TIME_RULE_COUNT),
        modes: z.array(mode).max(limits.MAX_MANUAL_MODE_COUNT + 3),
        rotation: z.record(screen, rotation),
        settings: z.object({ pauseOnBatterySaver: z.boolean() })
    })
    .superRefine((storedState, context) => {
        const brokenReference = findBrokenReference(storedState);
        if (brokenReference) context.addIssue({ code: "custom", ...brokenReference });
    });
