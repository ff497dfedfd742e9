export const MODE_TOPICS = [
    {
        icon: "theme-light-dark",
        title: "Do Not Disturb, Dark theme and Charging",
        paragraphs: [
            "Give one of these modes an album for Home, Lock or both, and it takes over whenever your phone is in that state. A screen left on Normal schedule isn’t affected.",
            "Charging means plugged in, even at 100%.",
            "The switch is immediate while Wallturn is open, or while you use On lock or Crossfade. Otherwise it can wait for the next background check, which comes about every 15 minutes."
        ]
    },
    {
        icon: "gesture-tap",
        title: "Your own modes",
        paragraphs: [
            "Add a mode in Settings for something like work or a holiday, and switch it on when you want its albums.",
            "Only one of your own modes is on at a time. It stays on until you switch it off or start another."
        ]
    },
    {
        icon: "widgets-outline",
        title: "Widget and Quick Settings tile",
        paragraphs: [
            "For the widget, touch and hold your home screen, tap Widgets and find Wallturn. It has Previous and Next.",
            "For the tile, swipe down twice from the top of the screen, tap Edit and drag in Wallturn’s tile.",
            "Both change Home, and Lock too when it’s Same as Home. Until Home is set up, they open Wallturn."
        ]
    },
    {
        icon: "lightning-bolt-outline",
        title: "Shortcuts and routines",
        paragraphs: [
            "Touch and hold the Wallturn icon for Next wallpaper and your own modes. A mode’s shortcut switches it on, and Normal schedule switches it off. Android has room for only a few, so move your favourite modes to the top.",
            "If your phone’s routines can run app shortcuts, as Samsung’s Modes and Routines can, choose a mode’s shortcut for the start of a routine and Normal schedule for its end."
        ]
    }
];
