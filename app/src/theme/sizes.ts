export const RADII = { field: 12, row: 16, card: 24, sheet: 28 } as const;
export const MAX_WIDTHS = { form: 720, list: 840, today: 1120 } as const;
export const BREAKPOINTS = { tablet: 600, twoPanes: 1000 } as const;
/** Below this height, a window is a phone's on its side. */
export const SHORT_WINDOW = 500;
export const KEY_SIZES = { tablet: 88, phone: 64 } as const;
/** The least widths of a day's grid: the column of units, and a cell with the gap beside it. */
export const GRID_WIDTHS = { unit: 168, cell: 128 } as const;
export const RAIL_WIDTH = 96;
