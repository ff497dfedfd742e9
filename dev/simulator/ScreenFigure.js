import { getObjectUrl } from "../browser/fileTransfer";

/** One of the phone's screens, with the file that setWallpaper last received for it. */
const ScreenFigure = ({ title, wallpaper, children }) => (
    <section>
        <h2>{title}</h2>
        <div
            role="figure"
            aria-label={title}
            className={wallpaper?.crossfade ? "screen crossfade" : "screen"}
            style={{
                backgroundImage: wallpaper && `url(${getObjectUrl(wallpaper.bytes)})`
            }}
        >
            {children}
            {!wallpaper && <p className="placeholder">No wallpaper yet</p>}
        </div>
    </section>
);

export default ScreenFigure;
