import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateRangeFields from '../common/DateRangeFields';
import Notice from '../ui/Notice';
import SwitchRow from '../ui/SwitchRow';

export default function TermFields({ editor: { form, before, problems, set }, hidden }) {
  const { t } = useTranslation();
  const [isWanted, setWanted] = useState(false);
  const isOn = isWanted || Boolean(form.from || form.until);
  function toggle(wanted) {
    setWanted(wanted);
    set({ from: (wanted && before.from) || null, until: (wanted && before.until) || null });
  }
  return (
    <View style={styles.fields}>
      <SwitchRow
        icon={CalendarRange}
        label={t('timetables.term.label')}
        detail={t('timetables.term.hint')}
        value={isOn}
        onChange={toggle}
      />
      {isOn ? (
        <DateRangeFields
          range={form}
          problems={problems}
          onChange={(end) => {
            setWanted(true);
            set(end);
          }}
        />
      ) : null}
      {hidden > 0 && !problems.until ? (
        <Notice tone="warning" message={t('timetables.term.hides', { count: hidden })} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8, paddingBottom: 8 },
});
