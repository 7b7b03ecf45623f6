import { parseTime, toClockText } from '#core';

const LESSONS = [
  [1, 'Sample Maths', 'Room 101', '09:00', '09:50'],
  [1, 'Sample English', 'Room 204', '10:00', '10:50'],
  [2, 'Sample Science', 'Lab 1', '09:00', '09:50'],
  [3, 'Sample Maths', 'Room 101', '09:00', '09:50'],
  [4, 'Sample History', 'Room 305', '11:00', '11:50'],
  [5, 'Sample Art', 'Studio', '1?:00', '11:50'],
];

export const SAMPLE_ROWS = LESSONS.map(([day, title, location, start, end]) => {
  const startMin = parseTime(start);
  return {
    title,
    location,
    teacher: '',
    day,
    week: null,
    start: startMin === null ? null : toClockText(startMin),
    end,
    error: startMin === null ? 'unreadableTime' : null,
    period: null,
    choice: null,
    raw: `${title} ${location} ${start}-${end}`,
    box: [(day - 1) / 5, (parseInt(end) - 9) / 3, 1 / 5, 1 / 3],
    doubts: [],
  };
});

/** The same rows for every picture, titled so that nobody takes them for a real reading. */
export const createSampleReader = () => ({
  concurrency: 4,
  read: async () => ({ rows: SAMPLE_ROWS, unused: [], warnings: [], periods: [] }),
  close: async () => {},
});
