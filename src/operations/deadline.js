// Time for one more render or import, and for the save after it.
const DEADLINE_MARGIN_MS = 5000;

/** `deadline` is an epoch time in ms, or undefined in the foreground. */
export const isNearDeadline = (clock, deadline) =>
    deadline !== undefined && deadline - clock.now() < DEADLINE_MARGIN_MS;
