import AsyncStorage from '@react-native-async-storage/async-storage';
import { checkExport, decodeShareLink, pick } from '@weekly-timetable/core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import backup from '../../../fixtures/exports/backup.json';
import storedChoices from '../../../fixtures/share/v1-choices.json';
import storedV1 from '../../../fixtures/share/v1.json';
import { openTestStore } from '../../testing/openTestStore';
import { openDraft, resumeDraft, saveDraft } from '../draft';
import { commitEdit } from '../timetables';
import {
  chooseUpdate,
  keepFriend,
  openReceived,
  selectBackupExtras,
  selectFriends,
  selectUpdate,
} from '.';

const newer = decodeShareLink(
  readFileSync(join(__dirname, '../../../fixtures/links/with-key.txt'), 'utf8'),
);

async function putRecords(records) {
  for (const [key, record] of Object.entries(records)) {
    await AsyncStorage.setItem(`weekly-timetable/${key}`, JSON.stringify(record));
  }
}

test('stored friends and sources open, and a newer code finds both', async () => {
  await putRecords(storedV1);
  const { dispatch, getState } = await openTestStore();
  expect(getState().share).toMatchObject(storedV1.share.data);
  dispatch(openReceived(newer));
  expect(selectFriends(getState())[0].timetable.events[0].location).toBe('M4');
  expect(selectUpdate(getState()).timetable).toBe(getState().timetables[0]);
});

test('a friend is kept without notes, once for a name, and up to the limit', async () => {
  const { dispatch, getState } = await openTestStore();
  const week = { ...newer, events: newer.events.map((event) => ({ ...event, note: 'Private' })) };
  for (let number = 0; number < 30; number++) dispatch(keepFriend(`Friend ${number}`, week));
  dispatch(keepFriend('friend 0', week));
  expect(() => dispatch(keepFriend('One more', week))).toThrow('tooManyFriends');
  expect(selectFriends(getState())).toHaveLength(30);
  expect(JSON.stringify(selectFriends(getState()))).not.toContain('Private');
});

test("an update's ticks, and what a family's code leaves out, open as they were stored", async () => {
  await putRecords(storedChoices);
  const { getState } = await openTestStore();
  expect(getState().share).toEqual(storedChoices.share.data);
  expect(getState().account.shareChoices).toEqual(storedChoices.account.data.shareChoices);
});

test("an update's ticks survive a restart, and do not reach the next code", async () => {
  await putRecords(storedV1);
  const store = await openTestStore();
  store.dispatch(openReceived(newer));
  store.dispatch(chooseUpdate(store.getState().timetables[0].id, 0, { '0 location': false }));
  await store.saved();
  const { dispatch, getState } = await openTestStore();
  dispatch(resumeDraft());
  expect(selectUpdate(getState()).choices).toEqual({ '0 location': false });
  dispatch(openReceived(newer));
  expect(selectUpdate(getState()).choices).toEqual({});
});

function restore({ dispatch }) {
  dispatch(openDraft({ source: 'file', ...checkExport(backup) }));
  dispatch(saveDraft());
}

test('a backup brings its friends and preferences to a new device, and Undo takes them back', async () => {
  const store = await openTestStore();
  const before = selectBackupExtras(store.getState());
  restore(store);
  expect(selectBackupExtras(store.getState())).toMatchObject(
    pick(backup, ['friends', 'preferences']),
  );
  store.dispatch(commitEdit(store.getState().toast.undo));
  expect(selectBackupExtras(store.getState())).toEqual(before);
});

test('a backup replaces no friend and no preference of a device in use', async () => {
  const store = await openTestStore({ timetables: [newer] });
  store.dispatch(keepFriend('Mina Park', newer));
  restore(store);
  const { friends, preferences } = selectBackupExtras(store.getState());
  expect(friends.map(({ name }) => name)).toEqual(['Mina Park', 'Jun']);
  expect(preferences.theme).toBe('system');
});
