import { nextProblem } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import Button from '../../ui/Button';
import Sheet from '../../ui/Sheet';
import RowNotes from '../RowNotes';
import { notesOf } from '../wording';
import RowFields from '../fields/RowFields';
import { useRowForm } from '../fields/useRowForm';
import RowInPhoto from './RowInPhoto';

/** Edits one row. Closing it keeps what was validly typed; only its buttons settle the doubts. */
export default function RowSheet({ draft, preview, entry, onNext, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { row, doubts, state, checked } = entry;
  const form = useRowForm(draft, entry);
  const notes = notesOf(entry, { withRaw: true });
  const hasChanges = Object.keys(form.fields).length > 0;
  const isProblem = state === 'fix' || state === 'check';
  const verdict = state === 'check' && !hasChanges ? 'right' : 'done';
  const goesOn = isProblem && Boolean(onNext && nextProblem(preview, row.id));

  const keep = (seenDoubts) => {
    form.clear();
    if (!hasChanges && !seenDoubts.length) return;
    dispatch(
      draftCorrected({
        type: 'correct',
        id: row.id,
        fields: form.fields,
        seenDoubts,
        ...form.reach,
      }),
    );
  };
  const moveOn = () => (goesOn ? onNext(row.id) : onClose());
  // An unchecked row shows no doubts, and a correction does not say that 1:30 at night was meant.
  const isAnswered = (doubt) => checked && !(doubt === 'night' && verdict === 'done');
  const accept = () => {
    keep(doubts.filter(isAnswered));
    moveOn();
  };
  const leaveOut = () => {
    keep([]);
    dispatch(draftCorrected({ type: 'check', ids: [row.id], checked: false }));
    moveOn();
  };
  const close = () => {
    keep([]);
    onClose();
  };

  return (
    <Sheet
      title={t('draft.sheet.edit')}
      onClose={close}
      footer={
        <View style={styles.buttons}>
          {isProblem ? (
            <Button
              kind="secondary"
              label={t('draft.sheet.leaveOut')}
              onPress={leaveOut}
              style={styles.leaveOut}
            />
          ) : null}
          <Button
            label={t(`draft.sheet.${verdict}${goesOn ? 'Next' : ''}`)}
            disabled={!form.isValid}
            onPress={accept}
            style={styles.accept}
          />
        </View>
      }
    >
      {notes.length || row.reading ? (
        <View style={styles.evidence}>
          {row.reading ? (
            <RowInPhoto reading={row.reading} table={draft.pages?.[row.reading.photoId]?.table} />
          ) : null}
          <View style={styles.notes}>
            <RowNotes notes={notes} />
          </View>
        </View>
      ) : null}
      <RowFields weekCount={preview.dates?.weekCount} entry={entry} form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  evidence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  notes: { flexGrow: 1, flexBasis: 120, gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  leaveOut: { flexGrow: 1 },
  accept: { flexGrow: 4, maxWidth: '100%' },
});
