// A browser's Date follows the system's time zone by itself.
export const isClockInOldZone = () => false;

export async function loadSystemOffsets() {}

export async function restartClock() {}
