import { lesson } from '@weekly-timetable/core/reminders/testing/builders';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { openTestStore } from '../../testing/openTestStore';
import { phone } from '../../util/notifier/testing/phone';
import './background';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test('the background task loads the stored data with no screen, and schedules from it', async () => {
  jest.useFakeTimers();
  const earlier = await openTestStore({
    timetables: [{ name: 'Term', events: [lesson('Maths', 2, '14:00')] }],
  });
  await jest.advanceTimersByTimeAsync(0);
  earlier.close();
  phone.reset();

  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, expect.anything());
  expect(await task()).toBe(1);
  expect([...phone.pending.keys()]).toEqual(['weekly-2-13:50']);
});
