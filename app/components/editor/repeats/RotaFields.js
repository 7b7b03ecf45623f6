import { rotaNeedsEnd } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import DateRangeFields from '../../common/DateRangeFields';
import FieldPair from '../../ui/FieldPair';
import Stepper from '../../ui/Stepper';
import Text from '../../ui/Text';

const MOST_DAYS = 42;

export default function RotaFields({ timetable, rota, problems, onChange }) {
  const { t } = useTranslation();
  const days = (field) => (
    <Stepper
      label={t(`editor.rota.${field}`)}
      value={rota[field]}
      least={1}
      most={MOST_DAYS}
      onChange={(count) => onChange({ [field]: count })}
    />
  );
  return (
    <>
      <FieldPair>
        {days('on')}
        {days('off')}
      </FieldPair>
      <DateRangeFields range={rota} needsFirst problems={problems} onChange={onChange} />
      <Text size="small" color="muted">
        {t(rotaNeedsEnd(timetable, rota) ? 'editor.rota.dated' : 'editor.rota.endless')}
      </Text>
    </>
  );
}
