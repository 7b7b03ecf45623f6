import { startScheduling } from './scheduling';
import { slice, storedSchema } from './slice';

export * from './actions';
export * from './selectors';
export {
  NO_PAUSE,
  reminderOverridden,
  remindersChanged,
  reminderSkipped,
  skipUndone,
} from './slice';

// Version 1 would read a pause that lies ahead as one that has begun.
const migrations = [(data) => data];

export default { slice, stored: { schema: storedSchema, migrations }, start: startScheduling };
