import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { EVENT_DEFAULTS, addDays, stampOf, timetableSchema } from '#core';
import { backUp } from '../testing/backup.js';
import { addFamily, lesson } from '../testing/people.js';
import { simulatedDevice } from '../testing/simulatedDevice.js';
import { freshDatabase, startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';

const CLOCK_ERRORS = [0, 250, -3_600_000, 3_600_000, -400 * 86_400_000];
const TEXTS = ['title', 'location', 'note', 'teacher'];
const MONDAY = '2027-01-04';
const CANCELLED = { status: 'cancelled' };

function seededChance(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 5003 });
  let next = 0;
  return () => rolls[next++ % rolls.length] / 10_000;
}

async function fiveDevices(t, running, seed) {
  const events = ['a', 'b', 'c', 'd'].map((id) =>
    lesson(id, { updatedAt: '2020-01-01T00:00:00Z' }),
  );
  const { owner, members, read } = await addFamily(running, { size: 5, events });
  const { status, ...snapshot } = await read('?since=0');
  const log = { acknowledged: [], refused: [], replaced: new Set(), weeksCancelled: 0 };
  const world = { url: running.url, isRough: true, chance: seededChance(seed), ...log };
  const devices = [owner, ...members].map((person, index) =>
    simulatedDevice(world, person, snapshot, CLOCK_ERRORS[index]),
  );
  t.after(() => devices.forEach((device) => device.stop()));
  await Promise.all(devices.map((device) => device.start()));
  return { world, devices, read };
}

/** Every text that is written is unique, so a final value names the edit that set it. */
async function live({ world, devices }, seed, steps) {
  const chance = seededChance(seed + 1);
  const anyOf = (items) => items[Math.floor(chance() * items.length)];
  const between = (least, most) => least + Math.floor(chance() * (most - least));
  const anyEnd = ({ from = MONDAY, until = addDays(MONDAY, 400) }) =>
    anyOf([
      { from: addDays(until, -between(0, 300)) },
      { until: addDays(from, between(0, 300)) },
      { until: null },
    ]);
  for (let step = 0; step < steps; step++) {
    const device = anyOf(devices);
    const { events, startHour, endHour, holidays = {}, ...term } = device.read();
    const event = anyOf(events);
    const text = `text-${seed}-${step}`;
    const update = (fields) => device.edit({ update: [{ id: event.id, ...fields }] });
    const roll = chance();
    if (roll < 0.05) device.stop();
    else if (roll < 0.17) device.start();
    else if (roll < 0.22 || !event)
      device.edit({ add: [lesson(text, { ...EVENT_DEFAULTS, seriesId: text })] });
    else if (roll < 0.25) device.edit({ remove: [event.id] });
    else if (roll < 0.28) device.edit({ fields: { name: text, startHour: between(0, endHour) } });
    else if (roll < 0.31) device.edit({ fields: { endHour: between(startHour + 1, 25) } });
    else if (roll < 0.38) {
      update({ startMin: between(Math.max(0, event.endMin - 1440), Math.min(1440, event.endMin)) });
    } else if (roll < 0.45) update({ endMin: event.startMin + between(1, 1441) });
    else if (roll < 0.5) update(anyEnd(event));
    else if (roll < 0.55) device.edit({ fields: anyEnd(term) });
    else if (roll < 0.58) {
      const holiday = { name: text, from: MONDAY, until: MONDAY };
      const [first = text] = Object.keys(holidays);
      device.edit({ fields: { holidays: { [first]: null, [text]: holiday } } });
    } else if (roll < 0.68) {
      // No two steps cancel the same week, so every cancellation must survive.
      update({ exceptions: { [addDays(MONDAY, 7 * world.weeksCancelled++)]: CANCELLED } });
    } else {
      const field = anyOf(TEXTS);
      if (event[field]) world.replaced.add(`${event.id} ${field} ${event[field]}`);
      update({ [field]: text });
    }
    await sleep(between(0, 4));
  }
}

function checkNothingLost({ acknowledged, replaced }, { events }) {
  // Only what people did is judged. What is sent again after a restore must lead to the same result.
  const edits = acknowledged.filter(({ op }) => op.event && !op.isResent);
  const deleted = edits.filter(({ op }) => op.type === 'event:delete').map(({ op }) => op.event.id);
  for (const { op, sentAt } of edits) {
    const event = events.find(({ id }) => id === op.event.id);
    assert.equal(!event, deleted.includes(op.event.id));
    for (const monday of Object.keys((event && op.event.exceptions) ?? {})) {
      assert.deepEqual(event.exceptions[monday], CANCELLED);
    }
    for (const field of TEXTS.filter((name) => event && op.event[name])) {
      assert.ok(
        !replaced.has(`${event.id} ${field} ${event[field]}`),
        'an edit lost to what it replaced',
      );
      const winner = edits.findLast(
        (edit) => edit.op.event.id === event.id && edit.op.event[field] === event[field],
      );
      // A stamp from the future counts as some moment between the sending and the answer.
      assert.ok(Math.min(stampOf(op), sentAt) <= Math.min(stampOf(winner.op), winner.ackedAt));
    }
  }
}

async function checkOutcome({ world, devices, read }) {
  world.isRough = false;
  // The first round empties the outboxes, the second deletes what a stale device sent again after a
  // restore, and the third hears what the others sent.
  const reconnect = () => Promise.all(devices.map((device) => device.start()));
  await reconnect().then(reconnect).then(reconnect);
  const { status, revision, ...truth } = await read();
  assert.ok(revision > 100);
  assert.equal(timetableSchema.safeParse(truth).error, undefined);
  for (const device of devices) {
    const { sync, ...shown } = device.read();
    assert.deepEqual([shown, sync.outbox], [truth, []]);
  }
  assert.deepEqual(world.refused, []);
  checkNothingLost(world, truth);
}

for (const seed of [10, 20, 30]) {
  test(`five devices on bad lines end equal and lose nothing (seed ${seed})`, async (t) => {
    const family = await fiveDevices(t, await startTestServer(t), seed);
    await live(family, seed, 300);
    await checkOutcome(family);
  });
}

for (const seed of [70, 80]) {
  test(`the same holds when older backups are restored (seed ${seed})`, async (t) => {
    const running = await startTestServer(t);
    const family = await fiveDevices(t, running, seed);
    for (const round of [0, 2, 4]) {
      const restore = await backUp(running.server.db);
      await live(family, seed * 10 + round, 70);
      family.devices.forEach((device) => device.stop());
      await restore();
      await live(family, seed * 10 + round + 1, 40);
    }
    await checkOutcome(family);
  });
}

test('one device is enough to give a restored server everybody’s edits, with their stamps', async (t) => {
  const running = await startTestServer(t);
  const family = await fiveDevices(t, running, 90);
  const restore = await backUp(running.server.db);
  await live(family, 90, 200);
  await checkOutcome(family);
  const essence = async () => {
    const { revision, history, servedAt, events, ...fields } = await family.read('?since=0');
    return [
      fields,
      history.stamps,
      history.eventStamps,
      events.map(({ updatedBy, ...event }) => event),
    ];
  };
  const before = await essence();
  family.devices.forEach((device) => device.stop());
  await restore();
  await family.devices[4].start();
  assert.deepEqual(await essence(), before);
});

test('the same holds when the server is killed in the middle of writing', async (t) => {
  const database = await freshDatabase();
  const env = { ...database.env, DATA_DIR: temporaryFolder(t), PORT: '0', RATE_LIMITS: 'off' };
  const observer = await startTestServer(t, { env });
  t.after(database.drop);
  const family = await fiveDevices(t, observer, 40);
  family.devices.forEach((device) => device.stop());

  for (const seed of [40, 50, 60]) {
    const child = spawn(process.execPath, [join(import.meta.dirname, '../cli.js')], { env });
    t.after(() => child.kill('SIGKILL'));
    [family.world.url] = String(await once(child.stdout, 'data')).match(/http:\S+/);
    await Promise.all(family.devices.map((device) => device.start()));
    await live(family, seed, 80);
    // The server is working through five long outboxes when the signal comes.
    for (const [index, device] of family.devices.entries()) {
      const ids = Array.from({ length: 20 }, (_, row) => `import-${seed}-${index}-${row}`);
      device.edit({ add: ids.map((id) => lesson(id, { ...EVENT_DEFAULTS, seriesId: id })) });
    }
    const enough = family.world.acknowledged.length + 10;
    family.devices.forEach((device) => device.start());
    while (family.world.acknowledged.length < enough) await sleep(1);
    child.kill('SIGKILL');
    await once(child, 'exit');
    assert.ok(family.devices.some((device) => device.read().sync.outbox.length > 0));
  }
  family.world.url = observer.url;
  await checkOutcome(family);
});
