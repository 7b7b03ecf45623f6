import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createLocalNotifier } from './localNotifier.js';
import { planReminders } from './plan.js';
import { createReconciler, toNotifierRequest } from './reconcile.js';
import { lesson, manyLessons, SETTINGS, timetableOf } from './testing/builders.js';

/** A reconciler over a slow local list, whose calls are logged and fail when `fails` says so. */
function setUp(events) {
  const list = createLocalNotifier();
  const world = { events, settings: SETTINGS, zone: 'Seoul', calls: [], fails: () => false };
  const logged =
    (name) =>
    async (id, ...rest) => {
      world.calls.push(`${name} ${id}`);
      await nextTurn();
      if (world.fails(name, id)) throw new Error('refused');
      return list[name](id, ...rest);
    };
  const notifier = { ...list, schedule: logged('schedule'), cancel: logged('cancel') };
  world.reconcile = createReconciler(notifier, () =>
    planReminders([timetableOf(world.events)], world.settings, new Date('2027-01-04T06:00')).map(
      (reminder) => toNotifierRequest(reminder, { title: reminder.eventIds.join() }, world.zone),
    ),
  );
  world.callsFor = async (changes) => {
    Object.assign(world, changes, { calls: [] });
    await world.reconcile();
    return world.calls;
  };
  world.pending = async () => (await list.list()).map((request) => request.id);
  return world;
}

test('touches only what differs, and everything in a new zone', async () => {
  const others = manyLessons(20);
  const world = setUp([...others, lesson('Art', 4, '16:00')]);
  await world.reconcile();
  assert.deepEqual(await world.callsFor({}), []);
  assert.deepEqual(await world.callsFor({ events: [...others, lesson('Art', 4, '15:00')] }), [
    'cancel weekly-4-15:50',
    'schedule weekly-4-14:50',
  ]);
  assert.equal((await world.callsFor({ zone: 'London' })).length, 21);
});

test('an event deleted while it is being scheduled leaves nothing pending', async () => {
  const world = setUp([lesson('Art', 4, '16:00')]);
  const first = world.reconcile();
  await nextTurn();
  assert.deepEqual(world.calls, ['schedule weekly-4-15:50']);
  world.events = [];
  await Promise.all([first, world.reconcile(), world.reconcile()]);
  assert.deepEqual(world.calls, ['schedule weekly-4-15:50', 'cancel weekly-4-15:50']);
  assert.deepEqual(await world.pending(), []);
});

test('a call that fails once is made again', async () => {
  const world = setUp(manyLessons(3));
  await world.callsFor({ fails: () => world.calls.length === 2 });
  assert.equal((await world.pending()).length, 3);
});

test('a call that keeps failing is reported, spares the rest and is repaired later', async () => {
  const world = setUp(manyLessons(3));
  await assert.rejects(world.callsFor({ fails: (_, id) => id === 'weekly-1-06:50' }), /refused/);
  assert.deepEqual(await world.pending(), ['weekly-1-07:50', 'weekly-1-08:50']);
  assert.deepEqual(await world.callsFor({ fails: () => false }), ['schedule weekly-1-06:50']);
});

test('an entry that cannot be cancelled is neither doubled nor pushes the list past the cap', async () => {
  const fails = (name) => name === 'cancel';
  const skipping = setUp([lesson('Art', 4, '16:00')]);
  await skipping.reconcile();
  const settings = { ...SETTINGS, skips: [{ eventId: 'Art', date: '2027-01-07' }] };
  await assert.rejects(skipping.callsFor({ settings, fails }));
  assert.deepEqual(await skipping.pending(), ['weekly-4-15:50']);

  const full = setUp(manyLessons(64));
  await full.reconcile();
  await assert.rejects(full.callsFor({ events: manyLessons(65).slice(1), fails }));
  assert.equal((await full.pending()).length, 64);
});
