export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20 } as const;

export const radius = { control: 12, card: 16, lead: 20, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

/** Tablets and desktop browsers get a column of this width. */
export const MAX_WIDTH = 720;

export const DISPLAY_FONT = 'Fredoka';
