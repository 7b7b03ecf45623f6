import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { deviceStorage } from '.';

const LARGEST_ROW_BYTES = Platform.select({ android: 2 * 1024 * 1024, ios: Infinity });

const storedRows = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

test.each([
  ['Korean', '수학'.repeat(900_000)],
  ['emoji that straddle each cut', `a${'🎹'.repeat(900_000)}`],
])('megabytes of %s are stored in rows that the phone can read back', async (_, text) => {
  await deviceStorage.write('draft', text);
  for (const [, row] of await storedRows()) {
    expect(Buffer.byteLength(row)).toBeLessThan(LARGEST_ROW_BYTES);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
  expect(await deviceStorage.keys()).toEqual(['draft']);
  expect((await deviceStorage.read('draft')) === text).toBe(true);
});

test('a long text leaves nothing behind when it shrinks or goes', async () => {
  await deviceStorage.write('draft', 'x'.repeat(1_600_000));
  await deviceStorage.write('draft', 'y'.repeat(600_000));
  expect(await deviceStorage.read('draft')).toHaveLength(600_000);
  await deviceStorage.write('draft', 'z');
  expect(await storedRows()).toEqual([['weekly-timetable/draft', 'z']]);
  await deviceStorage.write('draft', 'x'.repeat(1_600_000));
  await deviceStorage.remove('draft');
  expect(await storedRows()).toEqual([]);
});
