import { createLocalNotifier } from '@weekly-timetable/core';
import { createBrowserNotifier } from './browserNotifier';
import { createExpoNotifier } from './expoNotifier';
import { phone } from './testing/phone';

const NOW = new Date('2027-01-04T06:00');
const DAY_MS = 86_400_000;
const details = { title: '수학 in 10 min 🎻', body: '14:00', eventIds: ['maths'] };

beforeEach(() => {
  phone.reset();
  jest.useFakeTimers({ now: NOW });
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['local', createLocalNotifier],
  ['browser', createBrowserNotifier],
  ['expo-notifications', createExpoNotifier],
])('the %s Notifier', (_, create) => {
  test('lists what was scheduled, exactly as given', async () => {
    const notifier = create();
    const dated = { ...details, at: NOW.getTime() + DAY_MS };
    await notifier.schedule('a', 7, 1435, details);
    await notifier.schedule('b', 2, 360, dated);
    await notifier.schedule('c', 1, 0);
    expect((await notifier.list()).sort((a, b) => a.id.localeCompare(b.id))).toEqual([
      { id: 'a', weekday: 7, min: 1435, details },
      { id: 'b', weekday: 2, min: 360, details: dated },
      { id: 'c', weekday: 1, min: 0, details: {} },
    ]);
  });

  test('replaces by id, and cancels known and unknown ids alike', async () => {
    const notifier = create();
    await notifier.schedule('a', 4, 950, details);
    await notifier.schedule('a', 4, 890, details);
    await notifier.cancel('unknown');
    expect(await notifier.list()).toMatchObject([{ id: 'a', min: 890 }]);
    await notifier.cancel('a');
    expect(await notifier.list()).toEqual([]);
  });

  test('keeps as many as its capacity promises', async () => {
    const notifier = create();
    for (let min = 0; min < notifier.capacity; min++) await notifier.schedule(`${min}`, 3, min);
    expect(notifier.capacity).toBeGreaterThanOrEqual(64);
    expect(await notifier.list()).toHaveLength(notifier.capacity);
  });
});

describe('in the browser', () => {
  async function listening() {
    const notifier = createBrowserNotifier();
    const rung = [];
    notifier.listen({ onRing: ({ id }) => rung.push([id, new Date()]) });
    await notifier.schedule('weekly', 2, 830, details);
    return { notifier, rung };
  }

  test('weekly reminders ring every week and dated ones once', async () => {
    const { notifier, rung } = await listening();
    await notifier.schedule('dated', 2, 360, { ...details, at: NOW.getTime() + DAY_MS });
    jest.advanceTimersByTime(9 * DAY_MS);
    expect(rung).toEqual([
      ['dated', new Date('2027-01-05T06:00')],
      ['weekly', new Date('2027-01-05T13:50')],
      ['weekly', new Date('2027-01-12T13:50')],
    ]);
    expect(await notifier.list()).toHaveLength(1);
  });

  test.each([
    ['13:51', 1],
    ['15:00', 0],
  ])('a page that wakes at %s rings %i times', async (time, count) => {
    const { notifier, rung } = await listening();
    jest.setSystemTime(new Date(`2027-01-05T${time}`));
    await notifier.list();
    expect(rung).toHaveLength(count);
  });
});
