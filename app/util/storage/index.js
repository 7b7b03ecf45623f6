import AsyncStorage from '@react-native-async-storage/async-storage';
import { onOutsideWrite } from './outsideWrites';

const PREFIX = 'weekly-timetable/';

export const deviceStorage = {
  async keys() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  },
  read: (key) => AsyncStorage.getItem(PREFIX + key),
  write: (key, text) => AsyncStorage.setItem(PREFIX + key, text),
  remove: (key) => AsyncStorage.removeItem(PREFIX + key),
  onOutsideWrite: (listener) =>
    onOutsideWrite((key) => key?.startsWith(PREFIX) && listener(key.slice(PREFIX.length))),
};
