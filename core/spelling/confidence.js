// How sure OCR is of a line, from 0 to 1. Every rule uses one of these four levels.

/** Under this, it may be no text at all. */
export const FAINT = 0.6;
/** Under this, a letter is probably wrong. */
export const LEGIBLE = 0.8;
/** Over this, a word that we expect is right. */
export const CLEAR = 0.92;
/** Over this, even a word that we do not know is right. */
export const SURE = 0.98;
