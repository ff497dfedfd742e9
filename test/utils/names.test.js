import { getNameError } from "@/utils/names";

test.each([
    ["one letter", "a"],
    ["40 letters with surrounding spaces", `  ${"a".repeat(40)} `],
    ["40 joined emoji", "👨‍👩‍👧‍👦".repeat(40)],
    ["right-to-left text", "مرحبا"],
    ["a relative path", "../pictures"]
])("accepts %s", (description, name) => {
    expect(getNameError(name)).toBeNull();
});

test.each([
    ["an empty string", "", "Enter a name"],
    ["spaces", " \t\u3000", "Enter a name"],
    ["invisible characters", "\u200b\u200f\u3164", "Enter a name"],
    ["41 letters", "a".repeat(41), "Use 40 characters or fewer"],
    [
        "one grapheme of 1,000 marks",
        `a${"\u0301".repeat(1000)}`,
        "Use 40 characters or fewer"
    ]
])("rejects %s", (description, name, expectedError) => {
    expect(getNameError(name)).toBe(expectedError);
});
