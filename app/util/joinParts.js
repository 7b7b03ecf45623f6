/** One line of short facts, without those that are empty. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
