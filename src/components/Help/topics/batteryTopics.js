export const BATTERY_TOPICS = [
    {
        icon: "leaf",
        title: "Pause on battery saver",
        paragraphs: [
            "While your phone’s battery saver is on, nothing changes by itself. Next, Previous and the widget still work.",
            "When it goes off, Wallturn carries on. Missed changes don’t pile up."
        ]
    },
    {
        icon: "clock-alert-outline",
        title: "Why a change can be late",
        opensBatterySettings: true,
        paragraphs: [
            "To save battery, Android decides exactly when apps may wake up. A change can be several minutes late, and later still when your phone has been lying idle.",
            "Android also holds back apps you haven’t opened for days, and some phones stop them altogether. If changes are hours late or stop, set Wallturn’s battery use to Unrestricted (Don’t optimise on older phones) and take it off any list of sleeping apps.",
            "After a few months unopened, Android can pause Wallturn completely. To prevent that, switch off “Pause app activity if unused” in its App info. After such a pause or a Force stop, open Wallturn to start it again."
        ]
    }
];
