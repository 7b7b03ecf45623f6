import {
  coveredUntil,
  createReconciler,
  planReminders,
  toNotifierRequest,
} from '@weekly-timetable/core';
import {
  expectedRings,
  localWallText,
  namesOfItems,
} from '@weekly-timetable/core/reminders/testing/expectedRings';
import fc from 'fast-check';
import { createExpoNotifier } from '../expoNotifier';
import { phone } from './phone';
import { setTimeZone } from './timeZone';
import { userActions } from './userActions';

export const ZONES = ['Europe/London', 'America/New_York', 'Asia/Seoul', 'Asia/Tokyo'];

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

// The Sunday small hours in which London or New York skip or repeat an hour in 2027.
const CLOCK_CHANGE = /^2027-(03-14|03-28|10-31|11-07)[T-]0[1-3]/;

function seededDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 100_000 });
  const below = (limit) => rolls.pop() % limit;
  return { below, oneOf: (choices) => choices[below(choices.length)] };
}

/** A launch of the app. `run()` resolves to the instant until which it says it is covered. */
function launch(world) {
  const notifier = createExpoNotifier();
  let plan;
  const reconcile = createReconciler(notifier, () => {
    plan = planReminders(world.timetables, world.settings, new Date(), notifier);
    return plan.map((reminder) =>
      toNotifierRequest(
        reminder,
        { title: reminder.endsCover && 'Open', body: namesOfItems(reminder.items).join() },
        world.zone,
      ),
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
  const tally = { onTime: 0, missed: [], unexpected: [], doubled: [], unwarned: [] };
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
        // One of a skipped minute rings before it, and has a test of its own.
        .filter(({ request }) => !CLOCK_CHANGE.test(request.identifier))
        .flatMap(({ at, request }) =>
          request.content.body
            .split(',')
            .filter(Boolean)
            .map((name) => `${localWallText(at)} ${name}`),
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
    const allowed = new Set(due(end));
    const covered = lines(rings.filter(({ at }) => at <= cover));
    tally.unexpected.push(...covered.filter((line) => !allowed.has(line)));
    if (cover < end && !rings.some(({ request }) => request.content.title === 'Open'))
      tally.unwarned.push(localWallText(cover));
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
