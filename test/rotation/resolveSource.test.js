import { resolveSource } from "@/rotation/resolveSource";
import { EVERY_DAY } from "@/rotation/timeRules";

const DATE = new Date("2027-01-11T12:00");
const ALBUM_IDS = ["manual", "charging", "highRule", "lowRule", "default"];

const createRule = (albumId) => ({
    albumId,
    start: "09:00",
    end: "17:00",
    weekdays: EVERY_DAY
});

const SETUP = {
    config: { screen: "home", defaultAlbumId: "default", singlePictureId: null },
    modes: [
        { kind: "dnd", enabled: true, homeAlbumId: "inactive" },
        { kind: "dark", enabled: false, homeAlbumId: "disabled" },
        { kind: "manual", enabled: true, active: true, homeAlbumId: "manual" },
        {
            kind: "charging",
            enabled: true,
            homeAlbumId: "charging",
            lockAlbumId: "charging"
        }
    ],
    timeRules: [createRule("highRule"), createRule("lowRule")],
    device: { isCharging: true, isDarkTheme: true, isDoNotDisturb: false },
    filledAlbumIds: new Set(["inactive", "disabled", ...ALBUM_IDS])
};

test.each(ALBUM_IDS.map((albumId, index) => [albumId, index]))(
    "falls through to the %s album when the %i albums above it are empty",
    (expectedAlbumId, index) => {
        const filledAlbumIds = new Set([
            "inactive",
            "disabled",
            ...ALBUM_IDS.slice(index)
        ]);

        expect(resolveSource({ ...SETUP, filledAlbumIds }, DATE).albumId).toBe(
            expectedAlbumId
        );
    }
);

test("skips an active mode that has no album for the screen", () => {
    const config = { ...SETUP.config, screen: "lock" };

    expect(resolveSource({ ...SETUP, config }, DATE).albumId).toBe("charging");
});

test("resolves to the single picture when no album does", () => {
    const config = { screen: "home", defaultAlbumId: null, singlePictureId: "picture" };

    const source = resolveSource({ ...SETUP, config, filledAlbumIds: new Set() }, DATE);

    expect(source).toMatchObject({ kind: "picture", pictureId: "picture" });
});

test("returns null when every album is empty", () => {
    expect(resolveSource({ ...SETUP, filledAlbumIds: new Set() }, DATE)).toBeNull();
});
