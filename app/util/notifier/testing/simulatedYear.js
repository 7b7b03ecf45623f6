import {
  coveredUntil,
  createReconciler,
  nextRemindedDate,
  planReminders,
  toNotifierRequest,
} from '@weekly-timetable/core';
import { lesson, timetableOf } from '@weekly-timetable/core/reminders/testing/builders';
import {
  expectedRings,
  localWallText,
  nameOfItem,
} from '@weekly-timetable/core/reminders/testing/expectedRings';
import fc from 'fast-check';
import { createExpoNotifier } from '../expoNotifier';
import { phone } from './phone';
import { setTimeZone } from './timeZone';

export const ZONES = ['Europe/London', 'America/New_York', 'Asia/Seoul', 'Asia/Tokyo'];

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

// The Sunday small hours in which London or New York skip or repeat an hour in 2027.
const CLOCK_CHANGE = /^2027-(03-14|03-28|10-31|11-07)T0[1-3]/;

function seededDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  const below = (limit) => rolls.pop() % limit;
  return { below, oneOf: (choices) => choices[below(choices.length)] };
}

/** The things that a user does. Each changes `world`, the app's stored data. */
function userActions(world, { below, oneOf }) {
  let count = 0;
  const anyLesson = (id = `e${++count}`) => {
    const reminder = oneOf(['default', 'default', 'default', 'off', 0, below(1441)]);
    return lesson(id, 1 + below(7), `${below(24)}:${5 * below(12)}`, reminder);
  };
  const set = (changes) => Object.assign(world.settings, changes);
  const active = () => world.timetables.find(({ id }) => id === world.settings.activeTimetableId);
  const anyIndex = () => below(active().events.length);
  const importOne = () => {
    const events = Array.from({ length: oneOf([15, 35, 60, 120]) }, () => anyLesson());
    const fields = { id: `t${++count}`, familyGroupId: oneOf([null, null, null, 'family']) };
    world.timetables = [...world.timetables.slice(-2), timetableOf(events, fields)];
    set({ activeTimetableId: fields.id });
  };
  const skip = () => {
    const event = active().events[anyIndex()];
    const date = nextRemindedDate(event, 10, world.settings, new Date());
    set({ skips: [...world.settings.skips, { eventId: event.id, date }] });
  };
  const edit = (index = anyIndex()) =>
    (active().events[index] = anyLesson(active().events[index].id));
  const pause = () => localWallText(Date.now() + below(21) * DAY).slice(0, 10);

  importOne();
  return [
    () => {},
    () => {},
    edit,
    edit,
    skip,
    skip,
    importOne,
    () => active().events.push(anyLesson()),
    () => active().events.splice(anyIndex(), 1),
    () => set({ activeTimetableId: oneOf(world.timetables).id }),
    () => set({ timetableSwitches: { [oneOf(world.timetables).id]: oneOf([true, true, false]) } }),
    () => set({ defaultReminderMin: oneOf([0, 5, 10, 15, 30, 60]) }),
    () => set({ pausedUntil: oneOf([pause(), pause(), null]) }),
    () => set({ quietDuringEvents: oneOf([true, false]), summaryMin: oneOf([1200, null]) }),
  ];
}

/** A launch of the app. `run()` resolves to the instant until which it says it is covered. */
function launch(world) {
  const notifier = createExpoNotifier();
  let plan;
  const reconcile = createReconciler(notifier, () => {
    plan = planReminders(world.timetables, world.settings, new Date(), notifier);
    return plan.map((reminder) =>
      toNotifierRequest(reminder, { body: reminder.items.map(nameOfItem).join() }, world.zone),
    );
  });
  return () =>
    reconcile().then(
      () => coveredUntil(plan) ?? Infinity,
      () => null,
    );
}

/** Lives through 2027 from `homeZone`, and counts what rang against what should have. */
export async function simulateYear(homeZone, seed) {
  const dice = seededDice(seed);
  const { below, oneOf } = dice;
  const world = { zone: homeZone, timetables: [], settings: { defaultReminderMin: 10, skips: [] } };
  const tally = { onTime: 0, missed: [], unexpected: [], doubled: [] };
  const trouble = { trips: 0, kills: 0, failedCalls: 0, ranOut: 0 };
  setTimeZone(homeZone);
  jest.setSystemTime(new Date('2027-01-01T08:00'));
  const actions = userActions(world, dice);
  let run = launch(world);

  function fail(call) {
    trouble.failedCalls++;
    // A call can fail before or after it took effect.
    if (below(2)) call();
    throw new Error('The system refused');
  }

  async function openApp() {
    const fate = below(10);
    if (fate > 0) {
      phone.intercept = (call) => (fate < 3 && below(20) === 0 ? fail(call) : call());
      return run();
    }
    let callsLeft = below(6);
    return new Promise((resolve) => {
      phone.intercept = (call) => {
        if (callsLeft-- > 0) return call();
        trouble.kills++;
        run = launch(world);
        resolve(null);
        return new Promise(() => {});
      };
      run().then(resolve);
    });
  }

  function wait(duration, cover) {
    const start = Date.now();
    const end = start + duration;
    const lines = (rings) =>
      rings
        .flatMap(({ at, request }) =>
          request.content.body.split(',').map((name) => `${localWallText(at)} ${name}`),
        )
        .filter((line) => !CLOCK_CHANGE.test(line));
    const rings = phone.ringUntil(end);
    jest.setSystemTime(end);
    tally.doubled.push(...lines(rings).filter((line, index, all) => all.indexOf(line) < index));
    if (cover === null) return;

    if (cover < end) trouble.ranOut++;
    const due = (until) =>
      expectedRings(world.timetables, world.settings, localWallText(start), localWallText(until));
    const rung = new Set(lines(rings));
    for (const line of due(Math.min(cover, end)).filter((each) => !CLOCK_CHANGE.test(each))) {
      if (rung.has(line)) tally.onTime++;
      else tally.missed.push(line);
    }
    // Past the cover some are missing, but whatever rings must still be right.
    const allowed = new Set(due(end));
    tally.unexpected.push(...[...rung].filter((line) => !allowed.has(line)));
  }

  while (new Date().getFullYear() === 2027) {
    if (below(20) === 0) {
      trouble.trips++;
      world.zone = world.zone === homeZone ? oneOf(ZONES) : homeZone;
      setTimeZone(world.zone);
      phone.zoneChanged();
    }
    oneOf(actions)();
    const cover = await openApp();
    wait(1000 + below(oneOf([DAY / 4, DAY, 3 * DAY, 14 * DAY])), cover);
  }
  return { ...tally, trouble };
}
