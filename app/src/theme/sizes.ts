export const RADII = { field: 12, row: 16, card: 24, sheet: 28 } as const;
export const MAX_WIDTHS = { form: 720, list: 840, today: 1120 } as const;
export const BREAKPOINTS = { tablet: 600, twoPanes: 1000 } as const;
export const RAIL_WIDTH = 96;
