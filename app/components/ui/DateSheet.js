import Calendar from './Calendar';
import Sheet from './Sheet';

/** A calendar in a sheet, which its parent closes in `onPick`. */
export default function DateSheet({ title, value, footer, onClose, ...calendar }) {
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Calendar from={value ?? undefined} {...calendar} />
    </Sheet>
  );
}
