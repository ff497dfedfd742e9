import AlbumChoices from "./AlbumChoices";
import Sheet from "./Sheet";

/** Calls `onSelect(albumId)` with an existing album, or with one that it just created. */
const AlbumSheet = ({ title = "Add to album", onSelect, ...props }) => (
    <Sheet scrollable={false} title={title} {...props}>
        <AlbumChoices onSelect={onSelect} />
    </Sheet>
);

export default AlbumSheet;
