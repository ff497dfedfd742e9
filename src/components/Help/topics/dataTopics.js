export const DATA_TOPICS = [
    {
        icon: "tray-arrow-up",
        title: "Back up and Restore",
        paragraphs: [
            "Back up makes one file with your albums, pictures, stars, framing, schedule and modes. Save it to a folder or share it. It has no password, so anyone who has the file can see your pictures.",
            "Restore checks the file and asks before it replaces everything in Wallturn. If it fails, what you have now is kept. Afterwards, reselect the folders you follow.",
            "A backup needs about as much free space as your pictures take up, and a restore twice that."
        ]
    },
    {
        icon: "chart-donut",
        title: "Storage used",
        paragraphs: [
            "This counts Wallturn’s copies of your pictures, a few wallpapers prepared in advance, and previews of designs. Remove pictures or delete albums to free up space."
        ]
    },
    {
        icon: "shield-check-outline",
        title: "Privacy",
        paragraphs: [
            "Wallturn has no internet access, account, ads or tracking. It sees only the photos and folders you choose, and its copies don’t keep where a photo was taken."
        ]
    },
    {
        icon: "trash-can-outline",
        title: "What uninstalling deletes",
        paragraphs: [
            "Uninstalling Wallturn, or clearing its storage, deletes your albums with their copies, and all stars, framing, rules and modes. Android’s own backup doesn’t include them, so back up first.",
            "Your original photos, the PNGs in your gallery and the backup files you saved all stay."
        ]
    }
];
