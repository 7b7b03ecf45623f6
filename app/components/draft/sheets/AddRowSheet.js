import { nextPlace, usualTimesAt } from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import Button from '../../ui/Button';
import Sheet from '../../ui/Sheet';
import RowFields from '../fields/RowFields';
import { useRowForm } from '../fields/useRowForm';

const NO_OFFERS = { subject: 0, period: 0 };

/** Adds a lesson that the source missed. Closed with a title typed, it is added as far as it goes. */
export default function AddRowSheet({ draft, preview, timetable, slot, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [entry] = useState(() => {
    const { day, startMin, endMin } = slot ?? nextPlace(draft.rows);
    const row = {
      title: '',
      location: '',
      day,
      period: null,
      ...(endMin ? { startMin, endMin } : usualTimesAt(draft.rows, day, startMin)),
    };
    return { row, errors: [], doubts: [] };
  });
  const form = useRowForm(draft, entry);

  const finish = () => {
    const fields = form.values;
    if (fields.title) {
      dispatch(draftCorrected({ type: 'addRow', timetable, fields }));
      form.typed.clear();
    }
    onClose();
  };

  return (
    <Sheet
      title={t('draft.tools.addRow')}
      onClose={finish}
      footer={<Button label={t('draft.sheet.add')} disabled={!form.isValid} onPress={finish} />}
    >
      <RowFields
        weekCount={preview.dates?.weekCount}
        entry={entry}
        form={{ ...form, offers: NO_OFFERS }}
      />
    </Sheet>
  );
}
