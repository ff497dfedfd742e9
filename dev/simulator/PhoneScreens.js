import { format } from "date-fns";

import { downloadFile, getObjectUrl } from "../browser/fileTransfer";
import ScreenFigure from "./ScreenFigure";

/** What the phone shows outside the app: both wallpapers, the widget and the gallery. */
const PhoneScreens = ({ preview, device, time }) => {
    const { wallpaper, gallery } = preview.services;
    const { widget } = device;

    return (
        <div className="screens">
            <ScreenFigure title="Home screen" wallpaper={device.home}>
                <div className="widget">
                    <p>
                        {widget?.title ?? "Wallturn"}
                        <small>{widget?.subtitle}</small>
                    </p>

                    <button
                        aria-label="Widget: Previous"
                        disabled={!widget?.hasPrevious}
                        onClick={() => wallpaper.fireTrigger("previous")}
                    >
                        ‹
                    </button>
                    <button
                        aria-label="Widget: Next"
                        onClick={() => wallpaper.fireTrigger("next")}
                    >
                        ›
                    </button>
                </div>
            </ScreenFigure>
            <ScreenFigure title="Lock screen" wallpaper={device.lock}>
                <p className="clock">
                    {format(time, "HH:mm")}
                    <small>{format(time, "EEE d MMM")}</small>
                </p>
            </ScreenFigure>
            <section className="gallery">
                <h2>Gallery</h2>
                {gallery.getImages().map(({ uri, bytes }) => (
                    <input
                        key={uri}
                        type="image"
                        alt="Download saved PNG"
                        src={getObjectUrl(bytes)}
                        onClick={() => downloadFile({ name: "design.png", bytes })}
                    />
                ))}
            </section>
        </div>
    );
};

export default PhoneScreens;
