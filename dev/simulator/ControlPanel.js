import ControlButton from "./ControlButton";
import { getAppControls } from "./controls/appControls";
import {
    getDeviceStateControls,
    getShortcutControls,
    getTimeControls
} from "./controls/deviceControls";
import { getDirectoryControls } from "./controls/directoryControls";
import { getFaultControls } from "./controls/faultControls";

// Each function returns its section's controls as `{ label, runAction, isOn? }`.
const SECTIONS = [
    { title: "App", getControls: getAppControls },
    { title: "Lock and time", getControls: getTimeControls },
    { title: "Phone state", getControls: getDeviceStateControls },
    { title: "Shortcuts", getControls: getShortcutControls },
    { title: "Camera folder", getControls: getDirectoryControls },
    { title: "Faults", getControls: getFaultControls }
];

const ControlPanel = (props) => (
    <div className="controls">
        {SECTIONS.map(({ title, getControls }) => (
            <section key={title}>
                <h2>{title}</h2>
                <div>
                    {getControls(props).map((control, index) => (
                        <ControlButton key={index} {...control} />
                    ))}
                </div>
            </section>
        ))}
    </div>
);

export default ControlPanel;
