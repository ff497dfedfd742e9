import { useRef } from "react";

import { usePolledValue } from "../usePolledValue";
import ControlPanel from "./ControlPanel";
import PhoneScreens from "./PhoneScreens";

import "./simulator.css";

const APP_URL = window.location.href;

/** The app in a phone-sized frame, beside the rest of the simulated phone. */
const Simulator = () => {
    const frameRef = useRef(null);
    const phone = usePolledValue(() => {
        const preview = frameRef.current?.contentWindow.preview;
        return (
            preview && {
                preview,
                device: preview.services.wallpaper.getDeviceState(),
                time: preview.services.clock.now()
            }
        );
    });

    const restartApp = async () => {
        await phone.preview.flushWrites();
        frameRef.current.contentWindow.location.replace("/");
    };

    return (
        <div className="simulator">
            <div className="phone">
                <iframe
                    ref={frameRef}
                    title="Wallturn"
                    src={APP_URL}
                    // A frame takes its prefers-color-scheme from this property.
                    style={{ colorScheme: phone?.device.isDarkTheme ? "dark" : "light" }}
                />
            </div>
            {phone && (
                <main>
                    <PhoneScreens {...phone} />
                    <ControlPanel {...phone} restartApp={restartApp} />
                </main>
            )}
        </div>
    );
};

export default Simulator;
