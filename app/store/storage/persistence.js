import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';
import { createRecordFormat, recordsLoaded } from './records';
import { recordRefused, recordSetAside, writeFinished } from './status';

const RETRY_MS = 5000;

/** Keeps storage equal to the store, without ever writing over something that it has not read. */
export function createPersistence(store, storage, features) {
  const format = createRecordFormat(features);
  const currentRecords = () => format.recordsOf(store.getState());
  const status = () => store.getState().storageStatus;
  /** What each key last held: `{ text, data }`. A slice that was never stored holds its defaults. */
  const seen = new Map([...currentRecords()].map(([key, data]) => [key, { text: null, data }]));
  const inTurn = pLimit(1);
  let waitingFlush = null;
  let retryTimer;

  /** What someone else stored under `key`, with this store's unsaved changes on top, if anything. */
  async function readOutsideWrite(key) {
    const base = seen.get(key) ?? { text: null };
    try {
      const text = await storage.read(key);
      if (text === base.text) return null;
      const theirs = text === null ? null : format.decode(key, text);
      const mine = currentRecords().get(key);
      seen.set(key, { text, data: theirs });
      if (shallowEqual(mine, base.data)) return [key, theirs];
      if (!mine || !theirs || !base.data) return [key, mine ?? null];
      return [key, format.rebase(key, base.data, mine, theirs)];
    } catch (error) {
      store.dispatch(recordRefused({ key, reason: error.code === 'newer' ? 'newer' : 'damaged' }));
      return null;
    }
  }

  async function loadRecords(keys) {
    const records = (await Promise.all(keys.filter(format.isKnown).map(readOutsideWrite))).filter(
      Boolean,
    );
    if (records.length) store.dispatch(recordsLoaded(records));
  }

  async function save(key) {
    await loadRecords([key]);
    if (status().unreadable[key]) return;
    const data = currentRecords().get(key);
    const text = data ? format.encode(key, data) : null;
    if (text !== (seen.get(key)?.text ?? null)) {
      await (data ? storage.write(key, text) : storage.remove(key));
    }
    if (data) seen.set(key, { text, data });
    else seen.delete(key);
  }

  const saveAll = async (keys) => {
    for (const key of keys) await save(key);
  };

  async function saveChanges() {
    waitingFlush = null;
    clearTimeout(retryTimer);
    const records = currentRecords();
    const writable = (keys) => [...keys].filter((key) => !status().unreadable[key]);
    const changed = writable(records.keys()).filter(
      (key) => !shallowEqual(records.get(key), seen.get(key)?.data),
    );
    const gone = writable(seen.keys()).filter((key) => !records.has(key));
    const failed = await saveAll([...changed, ...gone])
      // When storage is full, deleting a timetable is what makes room.
      .catch(() => saveAll([...gone, ...changed]))
      .then(
        () => false,
        () => true,
      );
    if (failed !== status().writeFailed) store.dispatch(writeFinished({ failed }));
    if (failed) retryTimer = setTimeout(flush, RETRY_MS);
  }

  /** Resolves once everything in the store at the time of the call has been tried. */
  const flush = () => (waitingFlush ??= inTurn(saveChanges));

  return {
    flush,

    async load() {
      const keys = await storage.keys();
      await loadRecords(keys);
      return { isFirstLaunch: !keys.some(format.isKnown) };
    },

    start() {
      const stops = [
        store.subscribe(flush),
        storage.onOutsideWrite((key) => inTurn(() => loadRecords([key]))),
        () => clearTimeout(retryTimer),
      ];
      return () => stops.forEach((stop) => stop());
    },

    /** Moves damaged records under `set-aside/`, where they stay, so that their keys work again. */
    setAsideDamaged: () =>
      inTurn(async () => {
        for (const [key, reason] of Object.entries(status().unreadable)) {
          if (reason !== 'damaged') continue;
          await storage.write(`set-aside/${Date.now()}/${key}`, await storage.read(key));
          await storage.remove(key);
          seen.delete(key);
          store.dispatch(recordSetAside({ key }));
        }
      }),
  };
}
