import { LIMITS, daysBetween } from '@weekly-timetable/core';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newId } from '../../util/newId';
import { formatDate } from '../../util/time/format';
import ListRow from '../ui/ListRow';
import HolidaySheet from './HolidaySheet';

// Short, since every id goes into a QR code.
const newKey = () => newId().slice(0, 8);

export default function Holidays({ holidays = {}, startsOnNew, onChange }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(startsOnNew ? newKey : null);
  const listed = Object.entries(holidays).sort(([, a], [, b]) => a.from.localeCompare(b.from));

  function close(holiday) {
    if (holiday !== undefined) onChange({ ...holidays, [openId]: holiday });
    setOpenId(null);
  }

  return (
    <View>
      {listed.map(([id, { name, from, until }]) => (
        <ListRow
          key={id}
          icon={TreePalm}
          label={name || t('timetables.holidays.unnamed')}
          detail={[...new Set([from, until])]
            .map((date) => formatDate(date, 'calendarField'))
            .join(' – ')}
          value={t('timetables.holidays.days', { count: daysBetween(from, until) + 1 })}
          onPress={() => setOpenId(id)}
        />
      ))}
      <ListRow
        icon={Plus}
        color="primary"
        label={t('timetables.holidays.add')}
        disabled={listed.length >= LIMITS.holidays}
        onPress={() => setOpenId(newKey())}
      />
      {openId ? <HolidaySheet holiday={holidays[openId]} onClose={close} /> : null}
    </View>
  );
}
