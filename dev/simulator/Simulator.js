import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { useFonts } from "expo-font";
import { useRef } from "react";

import { usePolledValue } from "../usePolledValue";
import ControlPanel from "./ControlPanel";
import PhoneScreens from "./PhoneScreens";

import "./simulator.css";

const APP_URL = window.location.href;

/** The app in a phone-sized frame, beside the rest of the simulated phone. */
const Simulator = () => {
    useFonts({ Roboto_400Regular, Roboto_500Medium });
    const frameRef = useRef(null);
    const snapshot = usePolledValue(() => {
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
        await snapshot.preview.flushWrites();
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
                    style={{
                        colorScheme: snapshot?.device.isDarkTheme ? "dark" : "light"
                    }}
                />
            </div>
            <main>
                <header>
                    <h1>Phone simulator</h1>
                    <p>
                        Load the sample albums, then lock the phone to see the wallpapers
                        change.
                    </p>
                </header>
                {snapshot && (
                    <>
                        <PhoneScreens {...snapshot} />
                        <ControlPanel {...snapshot} restartApp={restartApp} />
                    </>
                )}
            </main>
        </div>
    );
};

export default Simulator;
