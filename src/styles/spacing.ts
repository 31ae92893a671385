export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radius = { small: 8, field: 12, card: 16, pill: 24 } as const;

export const iconSize = { small: 16, medium: 20, large: 24, extraLarge: 32 } as const;

export const MIN_TOUCH_TARGET = 48;

export const FIELD_HEIGHT = 56;

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
