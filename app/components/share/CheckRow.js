import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTheme } from '../../context/theme';
import ListRow from '../ui/ListRow';

const Ticked = ({ size }) => <SquareCheck size={size} color={useTheme().colors.primary} />;

/** The whole row is the checkbox. */
export default function CheckRow({ checked, onChange, ...rest }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      icon={checked ? Ticked : Square}
      color={checked ? 'onBackground' : 'muted'}
      onPress={() => onChange(!checked)}
      {...rest}
    />
  );
}
