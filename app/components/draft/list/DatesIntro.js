import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import Notice from '../../ui/Notice';
import SwitchRow from '../../ui/SwitchRow';
import { describeCalendar } from '../dateWording';

/** The dates that come with the `offered` timetable, and what they do in the target. */
export default function DatesIntro({ offered, preview: { dates, target } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const own = describeCalendar(offered);
  if (!own) return null;
  const name = target?.name;
  const adopted = target?.events.length > 0 && dates && describeCalendar(dates.adopts);
  const message = adopted ? t('draft.dates.adopts', { name, dates: adopted }) : own;

  return (
    <>
      <Notice icon={CalendarRange} message={message} />
      {dates?.differ ? (
        <SwitchRow
          label={t('draft.dates.keep')}
          detail={t(dates.keepsOwn ? 'draft.dates.keepOn' : 'draft.dates.keepOff', { name })}
          value={dates.keepsOwn}
          onChange={(keeps) => dispatch(draftCorrected({ type: 'keepDates', keeps }))}
        />
      ) : null}
    </>
  );
}
