export default function ReminderNotices() {
  return null;
}
