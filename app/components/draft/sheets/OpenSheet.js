import { eventFieldSchemas } from '@weekly-timetable/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import { describeProblem } from '../../../util/i18n/describeError';
import ColorSwatches from '../../editor/ColorSwatches';
import AddRowSheet from './AddRowSheet';
import AnswerSheet from './AnswerSheet';
import BellSheet from './BellSheet';
import DoubtsSheet from './DoubtsSheet';
import RowSheet from './RowSheet';
import TargetSheet from './TargetSheet';
import { TYPED } from '../fields/useTypedFields';

/** Whichever sheet `view.sheet` asks for. */
export default function OpenSheet({ draft, preview, view }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { type, ids, slot, saves, fromId, back = null } = view.sheet;
  const shared = { draft, preview, onClose: () => view.open(back) };
  // iOS shows one sheet at a time, so the last is taken away before the next is put up.
  const isChanging = useDeferredValue(type) !== type;
  const setFields = (fields) => dispatch(draftCorrected({ type: 'setFields', ids, fields }));
  const eventField = (field) => ({
    form: `${field} ${ids}`,
    label: t(`fields.${field}`),
    hint: t('draft.sheet.appliesTo', { count: ids.length }),
    kind: TYPED.text,
    problemOf: (value) =>
      describeProblem(field, eventFieldSchemas[field].safeParse(value).error?.issues[0].message),
    onAnswer: (value) => setFields({ [field]: value }),
    onClose: shared.onClose,
  });
  const entry = ids && preview.entries.find(({ row }) => row.id === ids[0]);
  // Which timetables of a backup fit can change in another tab, under an open sheet.
  if (isChanging || (ids && !entry)) return null;

  switch (type) {
    case 'row':
      return <RowSheet {...shared} entry={entry} onNext={back ? null : view.showNextProblem} />;
    case 'doubts':
      return <DoubtsSheet {...shared} saves={saves} fromId={fromId} view={view} />;
    case 'add':
      return <AddRowSheet {...shared} timetable={view.shown} slot={slot} />;
    case 'bells':
      return <BellSheet {...shared} />;
    case 'target':
      return <TargetSheet {...shared} />;
    case 'room':
      return <AnswerSheet title={t('draft.select.room')} {...eventField('location')} />;
    case 'subject':
      return (
        <AnswerSheet
          title={t('draft.sheet.subject')}
          value={entry.row.title}
          {...eventField('title')}
        >
          <ColorSwatches
            events={draft.rows}
            value={entry.row.color}
            onChange={(color) => setFields({ color })}
          />
        </AnswerSheet>
      );
    default:
      return (
        <AnswerSheet
          form="length"
          title={t('draft.ask.length')}
          label={t('draft.bells.lessonMin')}
          kind={TYPED.length}
          problemOf={(minutes) => minutes === null && t('draft.field.range', TYPED.length.range)}
          onAnswer={(minutes) => dispatch(draftCorrected({ type: 'setLength', minutes }))}
          onClose={shared.onClose}
        />
      );
  }
}
