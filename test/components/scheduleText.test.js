import { describeEffects } from "@/components/Schedule/wording/effectsText";
import {
    describeOverlap,
    describeTimeline,
    describeWindowEnd,
    formatWeekdays,
    formatWindow
} from "@/components/Schedule/wording/ruleText";
import {
    describeNextChange,
    describeOverride,
    describeReason
} from "@/components/Schedule/wording/statusText";
import { getModeChanges } from "@/components/Settings/modeForm";
import { describeMode } from "@/components/Settings/modeText";
import { findRuleOverlaps } from "@/rotation/ruleOverlaps";
import { formatTime } from "@/utils/format";

const getTime = (day, clockTime) => Date.parse(`2027-01-${day}T${clockTime}:00Z`);

// 11 January 2027 is a Monday.
const context = {
    now: getTime(11, "23:30"),
    formatTime: (time) => formatTime(time, true),
    albumNames: { day: "Day", night: "Night" }
};

const STATUS = {
    isSetUp: true,
    source: { kind: "album", albumId: "night" },
    shownAlbumId: "night",
    isSourceShown: true,
    nextChangeTime: null
};
const RULE_SOURCE = { kind: "rule", albumId: "night" };
const createModeSource = (kind, name) => ({
    kind: "mode",
    albumId: "night",
    mode: { kind, name }
});

test.each([
    ["Night, default album", {}],
    ["Not set up", { isSetUp: false, source: null }],
    ["Same as Home", { isMirrored: true }],
    ["Nothing to show now", { source: null }],
    ["Single picture", { source: { kind: "picture" } }],
    ["Night, until 06:00", { source: RULE_SOURCE, sourceEndTime: getTime(12, "06:00") }],
    ["Night, by time rule", { source: RULE_SOURCE }],
    ["Night, while charging", { source: createModeSource("charging") }],
    ["Night, during Do Not Disturb", { source: createModeSource("dnd") }],
    ["Night, with dark theme", { source: createModeSource("dark") }],
    ["Night, for Holiday", { source: createModeSource("manual", "Holiday") }],
    ["Day, set by you", { shownAlbumId: "day", isSourceShown: false, isSetByHand: true }],
    ["Day", { shownAlbumId: "day", isSourceShown: false }],
    ["No picture set yet", { shownAlbumId: null, isSourceShown: false }]
])("describeReason returns %j", (expectedText, changes) => {
    expect(describeReason({ ...STATUS, ...changes }, context)).toBe(expectedText);
});

test.each([
    ["Stays as it is", {}],
    ["Stays as it is", { isSetUp: false, holdReason: "batterySaver" }],
    ["Only picture in the album", { isOnlyPicture: true }],
    ["Paused", { holdReason: "paused", changesOnLock: true }],
    ["Paused by battery saver", { holdReason: "batterySaver" }],
    ["Next when you lock", { changesOnLock: true, nextChangeTime: getTime(12, "06:00") }],
    ["Next change is due", { nextChangeTime: context.now }],
    ["Next at about 23:45", { nextChangeTime: getTime(11, "23:45") }],
    ["Next at about 00:10", { nextChangeTime: getTime(12, "00:10") }],
    ["Next at about 23:30 tomorrow", { nextChangeTime: getTime(12, "23:30") }],
    ["Next at about 09:00 on Sat", { nextChangeTime: getTime(16, "09:00") }],
    ["Next at about 09:00 next Mon", { nextChangeTime: getTime(18, "09:00") }]
])("describeNextChange returns %j", (expectedText, changes) => {
    expect(describeNextChange({ ...STATUS, ...changes }, context)).toBe(expectedText);
});

test.each([
    [null, {}],
    [null, { source: null }],
    ["Lock uses Night for now, because a time rule wins.", { source: RULE_SOURCE }],
    [
        "Lock uses Night until 06:00, because a time rule wins.",
        { source: RULE_SOURCE, sourceEndTime: getTime(12, "06:00") }
    ],
    [
        "Lock uses Night while Charging is on.",
        { source: createModeSource("charging", "Charging") }
    ]
])("describeOverride returns %j", (expectedText, changes) => {
    expect(describeOverride("lock", { ...STATUS, ...changes }, context)).toBe(
        expectedText
    );
});

test.each([
    [0b1111111, "Every day"],
    [0b0011111, "Mon – Fri"],
    [0b1100000, "Sat, Sun"],
    [0b0010101, "Mon, Wed, Fri"],
    [0b1000000, "Sun"]
])("formatWeekdays(%i) returns %j", (weekdays, expectedText) => {
    expect(formatWeekdays(weekdays)).toBe(expectedText);
});

test.each([
    ["22:00", "06:00", true, "22:00 – 06:00"],
    ["22:00", "06:00", false, "10:00 PM – 6:00 AM"],
    ["00:00", "00:00", true, "All day"],
    ["05:00", "05:00", true, "All day from 05:00"]
])(
    "formatWindow(%s, %s), is24Hour %s, returns %j",
    (start, end, is24Hour, expectedText) => {
        const formatContext = { formatTime: (time) => formatTime(time, is24Hour) };

        expect(formatWindow({ start, end }, formatContext)).toBe(expectedText);
    }
);

test.each([
    ["09:00", "17:00", null],
    ["22:00", "00:00", null],
    ["22:00", "06:00", "Starts on the days you choose and ends at 06:00 the next day."],
    ["05:00", "05:00", "Starts on the days you choose and ends at 05:00 the next day."]
])("describeWindowEnd(%s, %s) returns %j", (start, end, expectedText) => {
    expect(describeWindowEnd({ start, end }, context)).toBe(expectedText);
});

test.each([
    [
        "Night and Day overlap on Fri and Sat from 22:00 to 23:00. Night wins.",
        ["night", "22:00", "06:00", 0b1111111],
        ["day", "21:00", "23:00", 0b0110000]
    ],
    [
        "Night and Day overlap on Mon from 05:00 to 06:00. Night wins.",
        ["night", "22:00", "06:00", 0b1000000],
        ["day", "05:00", "09:00", 0b0000001]
    ],
    [
        "Day and Night overlap on Mon to Fri for 24 hours from 00:00. Day wins.",
        ["day", "00:00", "00:00", 0b0011111],
        ["night", "00:00", "00:00", 0b1111111]
    ],
    [
        "Day (09:00 – 12:00) and Day (11:00 – 14:00) overlap every day from 11:00 to 12:00. Day (09:00 – 12:00) wins.",
        ["day", "09:00", "12:00", 0b1111111],
        ["day", "11:00", "14:00", 0b1111111]
    ]
])("describeOverlap returns %j", (expectedText, ...rows) => {
    const [overlap] = findRuleOverlaps(
        rows.map(([albumId, start, end, weekdays]) => ({ albumId, start, end, weekdays }))
    );

    expect(describeOverlap(overlap, context).message).toBe(expectedText);
});

test.each([
    ["Night", "Let Night win"],
    ["Summer holidays in Schleswig-Holstein 26", "Let the other rule win"]
])("describeOverlap labels the action for the album %j as %j", (name, expectedLabel) => {
    const overlap = {
        winner: { albumId: "day" },
        loser: { albumId: "night" },
        periods: []
    };
    const albumNames = { day: "Day", night: name };

    const { actionLabel } = describeOverlap(overlap, { ...context, albumNames });

    expect(actionLabel).toBe(expectedLabel);
});

test("describeTimeline names albums, single pictures and gaps", () => {
    const segments = [
        { startMinute: 0, source: RULE_SOURCE },
        { startMinute: 360, source: null },
        { startMinute: 750, source: { kind: "picture" } }
    ];

    expect(describeTimeline(segments, context)).toBe(
        "Today: Night from 00:00, No change from 06:00, Single picture from 12:30"
    );
});

test.each([
    ["None", { darken: 0, blur: 0, clockShadeOnly: true, defaultFit: "fill" }],
    ["Darken 20% · Blur 5 · Grayscale", { darken: 20, blur: 5, grayscale: true }],
    ["Shade behind clock 40%", { darken: 40, clockShadeOnly: true }],
    ["Whole picture · Crossfade", { defaultFit: "blurFit", crossfade: true }]
])("describeEffects returns %j", (expectedText, config) => {
    expect(describeEffects(config)).toBe(expectedText);
});

test.each([
    ["Choose albums", null, null, { outcome: "inactive" }],
    ["Home and Lock: Day", "day", "day", { outcome: "inactive" }],
    ["Home: Day · Lock: Night", "day", "night", { outcome: "inactive" }],
    ["Lock: Night · Active now", null, "night", { outcome: "winning" }],
    ["Home: Day · Gym wins", "day", null, { outcome: "outranked", winnerName: "Gym" }],
    ["Lock: Day · Lock follows Home", null, "day", { outcome: "mirrored" }],
    ["Home: Day · Album is empty", "day", null, { outcome: "empty" }]
])("describeMode returns %j", (expectedText, homeAlbumId, lockAlbumId, status) => {
    const mode = { homeAlbumId, lockAlbumId };

    expect(describeMode(mode, status, context.albumNames)).toBe(expectedText);
});

test.each([
    ["enables a mode that gets its first album", { enabled: false }, "day", true],
    [
        "disables a mode that loses its last",
        { enabled: true, homeAlbumId: "day" },
        null,
        false
    ],
    ["keeps a disabled mode off", { enabled: false, homeAlbumId: "day" }, "night", false],
    ["keeps an enabled mode on", { enabled: true, homeAlbumId: "day" }, "night", true]
])("getModeChanges %s", (title, initialMode, homeAlbumId, expectedEnabled) => {
    const changes = getModeChanges({ ...initialMode, homeAlbumId }, initialMode);

    expect(changes.enabled).toBe(expectedEnabled);
});
