import { formatTime } from "@/utils/format";

import { useServices } from "./useServices";

/** Returns a formatter for a Date, epoch ms or "HH:mm" in the phone's 12 or 24 h format. */
export const useTimeFormat = () => {
    const { clock } = useServices();
    return (time) => formatTime(time, clock.is24Hour());
};
