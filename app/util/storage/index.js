import { onOutsideWrite } from './outsideWrites';
import { rows } from './rows';

const PREFIX = 'weekly-timetable/';

export const deviceStorage = {
  async keys() {
    const keys = await rows.getAllKeys();
    return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  },
  read: (key) => rows.getItem(PREFIX + key),
  write: (key, text) => rows.setItem(PREFIX + key, text),
  remove: (key) => rows.removeItem(PREFIX + key),
  onOutsideWrite: (listener) =>
    onOutsideWrite((key) => key?.startsWith(PREFIX) && listener(key.slice(PREFIX.length))),
};
