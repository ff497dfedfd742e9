import { MAX_HISTORY_LENGTH } from "@/utils/limits";

export const SCHEDULE_TOPICS = [
    {
        icon: "trophy-outline",
        title: "Which album wins",
        paragraphs: [
            "For each screen, a mode that is on comes first. Then comes a time rule for this moment, and last the default album or single picture.",
            "Among modes, and among rules, the higher one in the list wins. Tap Reorder to change that.",
            "Empty albums are skipped. If nothing is left, the wallpaper stays as it is."
        ]
    },
    {
        icon: "image-outline",
        title: "Default album or single picture",
        paragraphs: [
            "This is what a screen shows when no mode or time rule applies. An album’s pictures take turns, and a single picture stays.",
            "With no default, the last picture stays up between your rules and modes. Wallturn never touches a screen you haven’t set up."
        ]
    },
    {
        icon: "autorenew",
        title: "On lock and Timer",
        paragraphs: [
            "On lock changes the picture when you lock your phone, so it’s ready when you come back. A glance at the lock screen doesn’t count. Wallturn stays running for this, so Android may show a quiet notification or list it under active apps.",
            "Timer changes it at an interval from 15 minutes to 24 hours, counted from the last change.",
            "Either way, the picture also changes when a time rule starts, and whenever another album takes over."
        ]
    },
    {
        icon: "play-pause",
        title: "Previous, Pause, Next and Set now",
        paragraphs: [
            `Next shows another picture, and Previous goes back through the last ${MAX_HISTORY_LENGTH}. Set now, on any picture, shows it until the next change. All three restart the timer.`,
            "Pause stops every automatic change on that screen until you resume. What you change by hand still works."
        ]
    },
    {
        icon: "link-variant",
        title: "Same as Home",
        paragraphs: [
            "Lock shows whatever Home shows and changes with it, but keeps its own framing and effects.",
            "Lock’s own album and time rules are kept, and return when you switch this off."
        ]
    },
    {
        icon: "weather-night",
        title: "Time rules",
        paragraphs: [
            "A time rule shows an album between two times, on the days you choose. A rule that runs past midnight belongs to the day it starts: Friday night goes on into Saturday morning.",
            "For one new picture at the same hour every day, add an All day rule from that hour and set the Timer to 24 hours.",
            "Rules follow your phone’s clock, also when you travel. The Today bar shows your rules and default album, but not modes."
        ]
    }
];
