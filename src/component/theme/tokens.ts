export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { badge: 8, input: 12, button: 14, card: 16, sheet: 24 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;

export const ANIMATION_DURATION_MS = 180;

/** The largest system text scale that layouts support. */
export const MAX_FONT_SCALE = 1.5;

/** The largest text scale inside a control whose size is fixed, such as a bit cell or a toolbar item. */
export const MAX_COMPACT_FONT_SCALE = 1.15;
