import { range } from "es-toolkit";
import fc from "fast-check";

import { getDayTimeline } from "@/rotation/dayTimeline";
import { getNextBoundary } from "@/rotation/dueTimes";
import { resolveSource } from "@/rotation/resolveSource";
import { findRuleOverlaps } from "@/rotation/ruleOverlaps";
import { EVERY_DAY, isTimeRuleActive } from "@/rotation/timeRules";
import { getWallClockTime, toClockTime } from "@/rotation/wallClock";

const MONDAY = 1;
const SUNDAY = 64;

// Rules on the hour, so that one sample an hour covers a week. 2027-01-11 is a Monday.
const WEEK_HOURS = range(7 * 24);
const getDateAtHour = (hour) => new Date(2027, 0, 11, hour);
const clockTimes = fc.nat(23).map((hour) => toClockTime(hour * 60));
const timeRule = fc.record({
    albumId: fc.constantFrom("a", "b", "empty"),
    start: clockTimes,
    end: clockTimes,
    weekdays: fc.integer({ min: 1, max: EVERY_DAY })
});
const createSetup = (timeRules) => ({
    config: { screen: "home", defaultAlbumId: "default", singlePictureId: null },
    modes: [],
    timeRules,
    filledAlbumIds: new Set(["a", "b", "default"])
});
const setups = fc.array(timeRule, { maxLength: 4 }).map(createSetup);
const assertProperty = (...args) =>
    fc.assert(fc.property(...args), { seed: 1, numRuns: 150 });

afterEach(() => global.setTimeZone("UTC"));

test.each([
    ["09:00", "17:00", EVERY_DAY, "2027-01-11T09:00", true],
    ["09:00", "17:00", EVERY_DAY, "2027-01-11T08:59", false],
    ["09:00", "17:00", EVERY_DAY, "2027-01-11T17:00", false],
    ["09:00", "17:00", SUNDAY, "2027-01-11T12:00", false],
    ["22:00", "06:00", SUNDAY, "2027-01-10T23:30", true],
    ["22:00", "06:00", SUNDAY, "2027-01-11T05:59", true],
    ["22:00", "06:00", MONDAY, "2027-01-11T05:59", false],
    ["05:00", "05:00", MONDAY, "2027-01-12T04:59", true],
    ["05:00", "05:00", MONDAY, "2027-01-12T05:00", false]
])(
    "%s to %s on weekdays %i at %s is active: %s",
    (start, end, weekdays, time, expected) => {
        expect(isTimeRuleActive({ start, end, weekdays }, new Date(time))).toBe(expected);
    }
);

test.each([
    ["an ordinary time", "2027-03-27T12:00", "2027-03-27T01:30:00Z"],
    ["a skipped time, to the jump", "2027-03-28T12:00", "2027-03-28T01:00:00Z"],
    [
        "a repeated time, to its first occurrence",
        "2027-10-31T12:00",
        "2027-10-31T00:30:00Z"
    ]
])("getWallClockTime converts %s", (description, day, expectedTime) => {
    global.setTimeZone("Europe/Berlin");

    expect(getWallClockTime(new Date(day), 0, 150)).toBe(Date.parse(expectedTime));
});

test("overlap periods cover exactly the hours in which both rules are active", () => {
    assertProperty(timeRule, timeRule, (winner, loser) => {
        const periods = findRuleOverlaps([winner, loser])[0]?.periods ?? [];
        const filterHours = (isActive) =>
            WEEK_HOURS.filter((hour) => isActive(getDateAtHour(hour)));

        expect(
            filterHours((date) =>
                periods.some((period) => isTimeRuleActive(period, date))
            )
        ).toEqual(
            filterHours(
                (date) => isTimeRuleActive(winner, date) && isTimeRuleActive(loser, date)
            )
        );
    });
});

test("an overlap from Sunday night into Monday is reported on Monday", () => {
    const winner = { start: "22:00", end: "06:00", weekdays: SUNDAY };
    const loser = { start: "05:00", end: "09:00", weekdays: MONDAY };

    expect(findRuleOverlaps([winner, loser])).toEqual([
        { winner, loser, periods: [{ weekdays: MONDAY, start: "05:00", end: "06:00" }] }
    ]);
});

test("the day timeline agrees with the resolver at every hour", () => {
    assertProperty(setups, (setup) => {
        const timelineIds = getDayTimeline(setup, getDateAtHour(12)).flatMap((segment) =>
            range(segment.startMinute, segment.endMinute, 60).map(() => segment.source.id)
        );

        expect(timelineIds).toEqual(
            range(24).map((hour) => resolveSource(setup, getDateAtHour(hour)).id)
        );
    });
});

test("the next boundary is the first hour with another source or a new window", () => {
    assertProperty(setups, fc.nat(167), (setup, startHour) => {
        const startDate = getDateAtHour(startHour);
        const expectedTime = WEEK_HOURS.map((hour) =>
            getDateAtHour(startHour + hour + 1).getTime()
        ).find((time) => {
            const { id, windowStartTime } = resolveSource(setup, new Date(time));
            return id !== resolveSource(setup, startDate).id || windowStartTime === time;
        });

        expect(getNextBoundary(setup, startDate.getTime())?.time).toBe(expectedTime);
    });
});
