import { eventsWithIds, goesBeyondDate, shownDate } from '@weekly-timetable/core';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useChoose } from '../../context/choices';
import { formatDate, formatDay } from '../../util/time/format';
import { formatDays, formatLetters } from './wording';

function describeScope({ scope, change }, { timetable, event, date }, t) {
  const only = (day) => ({
    label: t('editor.scope.date', { date: formatDate(day) }),
    icon: Calendar1,
  });
  if (scope === 'date') {
    return {
      ...only(shownDate(event, date)),
      detail: goesBeyondDate({ change }) ? t('editor.scope.restToAll') : undefined,
    };
  }
  if (scope === 'series') {
    const ids = [...(change.remove ?? []), ...(change.update ?? []).map(({ id }) => id)];
    const changing = eventsWithIds(timetable, ids);
    const days = formatDays(changing.map(({ day }) => day));
    const detail = change.update ? t('editor.changesDays', { days }) : days;
    return { label: t('editor.allDays'), detail, icon: CalendarRange };
  }
  if (event.date) return only(event.date);
  const letters = event.weeks && timetable.rotation && formatLetters(event.weeks);
  const label = t('editor.scope.event', { day: formatDay(event.day, 'long') });
  return { label, detail: letters && t('editor.repeats.week', { letters }), icon: Repeat };
}

/**
 * Asks how far a change to `about`, which is `{ timetable, event, date? }`, goes. Each resolves to
 * the change of the chosen one of `scopes`, or to undefined.
 */
export function useChooseScope() {
  const { t } = useTranslation();
  const choose = useChoose();
  const optionsOf = (scopes, about) =>
    scopes.map((scope) => ({ ...describeScope(scope, about, t), value: scope.change }));

  return {
    forSaving: async (scopes, about) =>
      scopes.length === 1
        ? scopes[0].change
        : choose({ title: t('editor.scopeTitle'), options: optionsOf(scopes, about) }),

    forDeleting(scopes, about) {
      const only = [{ label: t('actions.delete'), value: scopes[0].change }];
      const options = scopes.length === 1 ? only : optionsOf(scopes, about);
      return choose({
        title: t('editor.deleteTitle', { name: about.event.title }),
        options: options.map((option) => ({ ...option, icon: Trash, danger: true })),
        cancelLabel: t('actions.cancel'),
      });
    },
  };
}
