import { formatBytes, formatNumber } from "@/utils/format";
import { MAX_PICTURE_COUNT, STORAGE_RESERVE_BYTES } from "@/utils/limits";

export const ALBUM_TOPICS = [
    {
        icon: "image-multiple-outline",
        title: "Pick photos",
        paragraphs: [
            "Choose photos yourself, or share them to Wallturn from another app. Wallturn keeps its own copy of each, made smaller if it’s very large. Your originals are never changed or deleted.",
            "JPEG, PNG, WebP and GIF work everywhere, and HEIC and AVIF on phones that can open them. A GIF becomes a still picture.",
            `There’s room for ${formatNumber(MAX_PICTURE_COUNT)} pictures. Adding stops when your phone has ${formatBytes(STORAGE_RESERVE_BYTES)} left.`
        ]
    },
    {
        icon: "folder-sync-outline",
        title: "Follow folder",
        paragraphs: [
            "The album gets every photo in a folder and the folders inside it. New ones join when you open Wallturn, now and then in the background, and when you tap Rescan folder.",
            "A photo you delete from the folder stays in the album. A picture you remove from the album doesn’t come back.",
            "“Access lost” means Wallturn can no longer read the folder. The album keeps its pictures. Reselect the folder to follow it again."
        ]
    },
    {
        icon: "shuffle-variant",
        title: "Shuffle, In order and stars",
        paragraphs: [
            "Shuffle shows every picture before it starts over. Starred pictures appear twice as often.",
            "In order goes from the first picture you added to the last, then starts again. Stars don’t affect it.",
            "Each screen remembers how far it got in each album, so a night album doesn’t restart your day album."
        ]
    },
    {
        icon: "shape-outline",
        title: "Designs",
        paragraphs: [
            "Designs are wallpapers that your phone draws itself. Edit one to change its colours, its Size (how large the shapes are) and its Weight (how bold they look).",
            "Add to album keeps your version as a picture. Save PNG puts it in your gallery. The original design stays as it was."
        ]
    }
];
