import { isolateText } from "@/utils/isolateText";

const describeAlbums = ({ homeAlbumId, lockAlbumId }, albumNames) => {
    if (!homeAlbumId && !lockAlbumId) return ["Choose albums"];
    if (homeAlbumId === lockAlbumId) return [`Home and Lock: ${albumNames[homeAlbumId]}`];
    return [
        homeAlbumId && `Home: ${albumNames[homeAlbumId]}`,
        lockAlbumId && `Lock: ${albumNames[lockAlbumId]}`
    ];
};

const describeOutcome = ({ outcome, winnerName }) =>
    ({
        winning: "Active now",
        outranked: `${isolateText(winnerName)} wins`,
        mirrored: "Lock follows Home",
        empty: "Album is empty"
    })[outcome];

/** Returns a mode's subtitle. `status` is a result of `selectModeStatus`. */
export const describeMode = (mode, status, albumNames) =>
    [...describeAlbums(mode, albumNames), describeOutcome(status)]
        .filter(Boolean)
        .join(" · ");
