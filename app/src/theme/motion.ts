/** In milliseconds. Motion only confirms a change, and is left out where the device asks for less of it. */
export const DURATIONS = { screen: 200, toast: 200, sheet: 250 } as const;

export const TOAST_STAYS_MS = 2500;
/** Long enough to notice the wrong task, and reach Undo. */
export const UNDO_STAYS_MS = 8000;
