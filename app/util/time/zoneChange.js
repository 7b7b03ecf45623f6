import { reloadAppAsync } from 'expo';
import { currentZone } from './currentZone';

// Hermes reads the time zone once, and React Native never tells it of a new one. Until the
// JavaScript starts again, every Date is in the zone that the app was launched in.
const zoneAtLaunch = currentZone();

export const isClockInOldZone = () => currentZone() !== zoneAtLaunch;

/** The system's `offsetAt`, if `Date` no longer has it. A background task cannot wait for a restart. */
export async function loadSystemOffsets() {
  if (!isClockInOldZone()) return;
  const { deviceZone } = await import('@weekly-timetable/core/calendar/zones.js');
  const { rules } = deviceZone(currentZone());
  return (instant) => -rules.utcOffset(instant);
}

export const restartClock = () => reloadAppAsync('The time zone has changed');
