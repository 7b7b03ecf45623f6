// Widgets sit among other apps' widgets, so they take the system's neutral colours.
export const WIDGET_PALETTES = {
  light: { ground: '#FFFFFF', text: '#000000', muted: '#5F5F66' },
  dark: { ground: '#1C1C1E', text: '#FFFFFF', muted: '#AEAEB4' },
};

export const WIDGET_RADIUS = 22;
export const WIDGET_PADDING = 16;
export const ROW_HEIGHT = 24;

/** What fits in the medium widget of the smallest iPhone. */
export const MEDIUM_ROWS = 4;
