import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeShareLink } from '@weekly-timetable/core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import storedV1 from '../../../fixtures/share/v1.json';
import { openTestStore } from '../../testing/openTestStore';
import { keepFriend, openReceived, selectFriends, selectUpdate } from '.';

const newer = decodeShareLink(
  readFileSync(join(__dirname, '../../../fixtures/links/with-key.txt'), 'utf8'),
);

test('stored friends and sources open, and a newer code finds both', async () => {
  for (const [key, record] of Object.entries(storedV1)) {
    await AsyncStorage.setItem(`weekly-timetable/${key}`, JSON.stringify(record));
  }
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
