import { startScheduling } from './scheduling';
import { slice, storedSchema } from './slice';

export * from './actions';
export * from './selectors';
export { reminderOverridden, remindersChanged, reminderSkipped, skipUndone } from './slice';

export default { slice, stored: { schema: storedSchema }, start: startScheduling };
