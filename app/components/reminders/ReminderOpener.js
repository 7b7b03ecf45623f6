export default function ReminderOpener() {
  return null;
}
