export const APPEARANCE_TOPICS = [
    {
        icon: "crop",
        title: "Framing and fit",
        paragraphs: [
            "Open a picture and tap Frame for Home or Frame for Lock, then drag and pinch. Each screen keeps its own framing, and Reset centres the picture again.",
            "Fill covers the screen and trims the edges. Whole picture shows all of it over a blurred copy. Default fit, under Effects, applies to pictures you haven’t framed."
        ]
    },
    {
        icon: "tune-variant",
        title: "Darken, Blur and Grayscale",
        paragraphs: [
            "Darken dims the wallpaper and Blur softens it, so the clock and icons stand out. Grayscale takes its colour away.",
            "Effects apply to everything shown on that screen. The pictures in your albums don’t change."
        ]
    },
    {
        icon: "clock-outline",
        title: "Only behind the clock",
        paragraphs: [
            "On the lock screen, this darkens just the area around the clock and leaves the rest bright. Darken sets how strong it is.",
            "Make the clock readable finds the least darkening that a white clock needs on the current picture."
        ]
    },
    {
        icon: "transition",
        title: "Crossfade",
        paragraphs: [
            "One picture fades into the next. Android allows this only in a live wallpaper, so it asks you once to set Wallturn as yours. If you later set a wallpaper in another app, set up crossfade again. Switching it off keeps the live wallpaper but drops the fade.",
            "On the lock screen it needs Android 14 or later. Where it isn’t available, pictures still change, just without the fade."
        ]
    }
];
