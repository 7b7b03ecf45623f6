import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';

// A warning in a test is a red or yellow box on a developer's phone, so it fails the test.
let warnings;

beforeEach(async () => {
  await AsyncStorage.clear();
  warnings = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(() => expect(warnings).toEqual([]));
