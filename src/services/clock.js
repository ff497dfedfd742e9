import { getCalendars } from "expo-localization";

export const clock = {
    /** Returns the epoch time in ms. */
    now: () => Date.now(),

    is24Hour: () => getCalendars()[0].uses24hourClock
};
