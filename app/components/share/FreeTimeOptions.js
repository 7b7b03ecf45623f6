import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useChoose } from '../../context/choices';
import { useTheme } from '../../context/theme';
import { scopeChanged } from '../../store/share';
import { formatTimes } from '../../util/time/format';
import Button from '../ui/Button';
import Text from '../ui/Text';

const HOURS = [
  [8, 18],
  [8, 23],
  [17, 23],
  [0, 24],
].map(([first, last]) => ({ startMin: first * 60, endMin: last * 60 }));

/** The chart's key, and the days and hours that are compared. */
export default function FreeTimeOptions({ scope }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const choose = useChoose();

  const menu = (title, values, labelOf) => ({
    label: labelOf(scope),
    'aria-label': `${title}: ${labelOf(scope)}`,
    async onPress() {
      const options = values.map((value) => ({
        value,
        label: labelOf(value),
        selected: labelOf(value) === labelOf(scope),
      }));
      const chosen = await choose({ title, options });
      if (chosen) dispatch(scopeChanged(chosen));
    },
  });
  const menus = [
    menu(
      t('share.free.whichDays'),
      [{ withWeekend: true }, { withWeekend: false }],
      ({ withWeekend }) => t(withWeekend ? 'share.free.everyDay' : 'share.free.weekdays'),
    ),
    menu(t('share.free.whichHours'), HOURS, formatTimes),
  ];

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.swatch,
          { backgroundColor: colors.successTint, borderColor: colors.outline },
        ]}
      />
      <Text size="caption" color="muted" style={styles.key}>
        {t('share.free.allFree')}
      </Text>
      {menus.map((props, index) => (
        <Button
          key={index}
          kind="plain"
          compact
          icon={ChevronDown}
          style={styles.menu}
          {...props}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  swatch: { width: 14, height: 14, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth },
  key: { flexGrow: 1 },
  menu: { flexDirection: 'row-reverse', gap: 2, paddingHorizontal: 2 },
});
