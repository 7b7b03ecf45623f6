import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import IconButton from './IconButton';

const ICONS = { true: SquareCheck, false: Square, mixed: SquareMinus };

/** `checked` is true, false or 'mixed'. The label is for screen readers only. */
export default function Checkbox({ checked, onChange, ...rest }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      icon={ICONS[checked]}
      color={checked ? 'primary' : 'outline'}
      onPress={() => onChange(checked !== true)}
      {...rest}
    />
  );
}
