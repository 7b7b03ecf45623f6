import { checkExport } from '@weekly-timetable/core';
import { openTestStore } from '../../testing/openTestStore';
import { deviceStorage } from '../../util/storage';
import { openDraft, saveDraft, selectWaitingDraft } from '../draft';

const events = [1, 2, 3].map((day) => ({ title: 'Maths', day, startMin: 540, endMin: 600 }));

test.each([0, 1, 2, 3])(
  'an import is whole or still a draft when killed after %i writes',
  async (allowed) => {
    let left = Infinity;
    const untilKilled =
      (work) =>
      (...args) =>
        left-- > 0 ? work(...args) : Promise.reject(new Error('killed'));
    const { write, remove } = deviceStorage;
    const storage = { ...deviceStorage, write: untilKilled(write), remove: untilKilled(remove) };
    const store = await openTestStore({
      timetables: [{ name: 'Mine', events: [{ ...events[0], title: 'Art' }] }],
      storage,
    });
    const { timetables } = checkExport({
      format: 'timetable-v1',
      timetables: [{ name: 'Hers', events }],
    });
    store.dispatch(openDraft({ source: 'file', timetables }));
    await store.saved();

    left = allowed;
    store.dispatch(saveDraft());
    await store.saved();

    const state = (await openTestStore()).getState();
    const sizes = Object.fromEntries(
      state.timetables.map((each) => [each.name, each.events.length]),
    );
    expect(sizes).toEqual(allowed === 0 ? { Mine: 1 } : { Mine: 1, Hers: 3 });
    expect(Boolean(sizes.Hers || selectWaitingDraft(state))).toBe(true);
    expect(state.storageStatus.unreadable).toEqual({});
  },
);
