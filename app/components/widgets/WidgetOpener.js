import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { onIncomingLink } from '../../util/links/incomingLinks';
import { WEEK_LINK } from '../../util/widgets/link';
import { showWeek } from '../common/showWeek';

/** Shows Week when a widget is tapped, wherever the app was left. */
export default function WidgetOpener() {
  const navigation = useNavigation();
  useEffect(() => onIncomingLink((url) => url === WEEK_LINK && showWeek(navigation)), [navigation]);
  return null;
}
