import { phone } from './testing/phone';
import { simulateYear, ZONES } from './testing/simulatedYear';
import { restoreTimeZone } from './testing/timeZone';

const SEED = Number(process.env.YEAR_SEED ?? 2027);

beforeEach(() => {
  phone.reset();
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
  restoreTimeZone();
});

test.each(ZONES)(
  'a year in %s misses none, doubles none and rings none at a wrong minute',
  async (zone) => {
    const { onTime, trouble, ...faults } = await simulateYear(zone, SEED + ZONES.indexOf(zone));
    expect(faults).toEqual({ missed: [], doubled: [], unexpected: [], unwarned: [] });
    expect(onTime).toBeGreaterThan(500);
    expect(Math.min(trouble.trips, trouble.kills, trouble.failedCalls)).toBeGreaterThan(0);
  },
  60_000,
);
