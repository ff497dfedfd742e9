import { format } from "date-fns";

import { usePolledValue } from "../usePolledValue";

import "./systemUi.css";

/** Android's status bar and gesture bar, which the app must stay clear of. */
const SystemBars = ({ clock }) => {
    const time = usePolledValue(() => format(clock.now(), "HH:mm"));

    return (
        <>
            <div className="system-bar status" aria-hidden data-time={time} />
            <div className="system-bar navigation" aria-hidden />
        </>
    );
};

export default SystemBars;
