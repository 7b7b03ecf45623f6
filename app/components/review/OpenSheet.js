import { eventFieldSchemas } from '@weekly-timetable/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftEdited } from '../../store/draft';
import { describeProblem } from '../../util/i18n/describeError';
import ColorSwatches from '../editor/ColorSwatches';
import AddRowSheet from './AddRowSheet';
import AnswerSheet from './AnswerSheet';
import BellSheet from './BellSheet';
import DoubtsSheet from './DoubtsSheet';
import RowSheet from './RowSheet';
import TargetSheet from './TargetSheet';
import { TYPED } from './useTypedFields';

/** Whichever sheet `view.sheet` asks for. */
export default function OpenSheet({ draft, review, view }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { type, ids, slot, saves, fromId, back = null } = view.sheet;
  const shared = { draft, review, onClose: () => view.open(back) };
  // iOS shows one sheet at a time, so the last is taken away before the next is put up.
  const isChanging = useDeferredValue(type) !== type;
  const setFields = (fields) => dispatch(draftEdited({ type: 'setFields', ids, fields }));
  const eventField = (field) => ({
    label: t(`fields.${field}`),
    hint: t('review.sheet.appliesTo', { count: ids.length }),
    kind: TYPED.text,
    problemOf: (value) =>
      describeProblem(field, eventFieldSchemas[field].safeParse(value).error?.issues[0].message),
    onAnswer: (value) => setFields({ [field]: value }),
    onClose: shared.onClose,
  });
  const entry = ids && review.entries.find(({ row }) => row.id === ids[0]);
  // Which timetables of a backup fit can change in another tab, under an open sheet.
  if (isChanging || (ids && !entry)) return null;

  switch (type) {
    case 'row':
      return <RowSheet {...shared} entry={entry} onNext={back ? null : view.showNextProblem} />;
    case 'doubts':
      return (
        <DoubtsSheet {...shared} saves={saves} fromId={fromId} onEditRow={view.editThenReturn} />
      );
    case 'add':
      return <AddRowSheet {...shared} timetable={view.shown} slot={slot} />;
    case 'bells':
      return <BellSheet {...shared} />;
    case 'target':
      return <TargetSheet {...shared} />;
    case 'room':
      return <AnswerSheet title={t('review.select.room')} {...eventField('location')} />;
    case 'subject':
      return (
        <AnswerSheet
          title={t('review.sheet.subject')}
          value={entry.row.title}
          {...eventField('title')}
        >
          <ColorSwatches value={entry.row.color} onChange={(color) => setFields({ color })} />
        </AnswerSheet>
      );
    default:
      return (
        <AnswerSheet
          title={t('review.ask.length')}
          label={t('review.bells.lessonMin')}
          kind={TYPED.length}
          problemOf={(minutes) => minutes === null && t('review.field.range', TYPED.length.range)}
          onAnswer={(minutes) => dispatch(draftEdited({ type: 'setLength', minutes }))}
          onClose={shared.onClose}
        />
      );
  }
}
