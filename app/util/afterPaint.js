const PAINT_MS = 150;

/** Puts off work that the user should not wait for. A timer, as frames stop in the background. */
export const afterPaint = (work) => setTimeout(work, PAINT_MS);
