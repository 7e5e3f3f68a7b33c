export const space = { xxs: 4, xs: 7, sm: 10, md: 13, lg: 18, xl: 24 }
export const radius = { chip: 7, field: 13, sheet: 20, pill: 28 }

/** The least height and width of anything that can be pressed. */
export const TARGET_SIZE = 48
export const COLUMN_WIDTH = 640
/** A list this close to its end counts as scrolled to the end. */
export const END_SLACK = 40
