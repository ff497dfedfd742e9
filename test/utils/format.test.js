import { formatBytes, formatCount, formatList, formatTime } from "@/utils/format";

test.each([
    [0, "0 pictures"],
    [1, "1 picture"],
    [3012, "3,012 pictures"]
])("formatCount(%i) returns %s", (count, expected) => {
    expect(formatCount(count, "picture")).toBe(expected);
});

test.each([
    [0, "0 KB"],
    [640_400, "640 KB"],
    [999_600, "1 MB"],
    [3_540_000, "3.5 MB"],
    [2_900_000_000, "2.9 GB"],
    [64_400_000_000, "64 GB"]
])("formatBytes(%i) returns %s", (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
    ["06:05", true, "06:05"],
    ["00:00", false, "12:00 AM"],
    ["22:30", false, "10:30 PM"],
    [Date.UTC(2027, 0, 11, 12, 0), false, "12:00 PM"]
])("formatTime(%p, %p) returns %s", (time, is24Hour, expected) => {
    expect(formatTime(time, is24Hour)).toBe(expected);
});

test.each([
    [["a"], "a"],
    [["a", "b"], "a and b"],
    [["a", "b", "c"], "a, b and c"]
])("formatList(%p) returns %s", (items, expected) => {
    expect(formatList(items)).toBe(expected);
});
