export const GAP = { hair: 4, small: 8, medium: 12, large: 16, section: 24 };

export const RADIUS = { tile: 12, field: 16, card: 24, summary: 32, pill: 999 };

export const TARGET = 44;
export const MAIN_TARGET = 56;

// On a dark control's very edge, a browser's focus ring cannot be seen. Inside it,
// nothing that scrolls or swipes can cut the ring off.
export const FOCUS_RING = { around: { outlineOffset: 2 }, inside: { outlineOffset: -4 } };

export const READABLE_WIDTH = 640;
export const WIDE_FROM = 800;
export const NARROW_BELOW = 360;

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 27 },
  display: { fontSize: 28, lineHeight: 35 },
};

// What each choice of Text size multiplies the system's own by.
export const TEXT_SCALES = { system: 1, large: 1.15, larger: 1.3, largest: 1.5 };
export const MAX_TEXT_SCALE = 2;

// Centres content and keeps it readable on a wide screen.
export const COLUMN = { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' };
