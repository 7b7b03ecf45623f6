// Right-to-left scripts, and the marks that force a direction.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdcf\ufdf0-\ufdff\ufe70-\ufefc]/;

/** Keeps Hebrew or Arabic from reversing what stands beside it, such as "13:00–14:30". */
export const isolate = (text) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

export const withoutIsolation = (text) => text.replace(/[\u2068\u2069]/g, '');

/** One line of short facts, without those that are empty. */
export const joinParts = (...parts) => parts.filter(Boolean).map(isolate).join(' · ');
