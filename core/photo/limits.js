/** A buyer's reads include the free ones. */
export const PHOTO_READS = { free: 5, purchased: 50 };

export const PHOTO_LIMITS = { bytes: 15 * 1024 * 1024, pixels: 50_000_000 };

export const photoReadLimit = (purchased) => (purchased ? PHOTO_READS.purchased : PHOTO_READS.free);

export const photoReadsLeft = (used, purchased) => Math.max(0, photoReadLimit(purchased) - used);
