import { SHORTEST_FREE_MIN } from '@weekly-timetable/core';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../context/theme';
import { formatDate, formatTimes } from '../../util/time/format';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import { useCopy } from './useCopy';

const FIRST_SHOWN = 5;

/** Gaps, longest first. A tap copies one as a line for a chat. */
export default function GapList({ gaps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copy = useCopy();
  const [showsAll, setShowsAll] = useState(false);

  function describeLength({ startMin, endMin }) {
    const [hours, minutes] = [Math.floor((endMin - startMin) / 60), (endMin - startMin) % 60];
    const parts = [
      hours && t('share.free.hours', { hours }),
      minutes && t('share.free.minutes', { minutes }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  return (
    <Section title={t('share.free.longest')}>
      {gaps.length ? null : (
        <ListRow color="muted" label={t('share.free.noGaps', { minutes: SHORTEST_FREE_MIN })} />
      )}
      {(showsAll ? gaps : gaps.slice(0, FIRST_SHOWN)).map((gap) => {
        const when = `${formatDate(gap.date)} ${formatTimes(gap)}`;
        return (
          <ListRow
            key={when}
            label={when}
            value={describeLength(gap)}
            aria-label={t('share.free.copyGap', { when })}
            onPress={() => copy(t('share.free.chatLine', { when }), t('share.free.copied'))}
          >
            <Copy size={18} color={colors.muted} />
          </ListRow>
        );
      })}
      {gaps.length > FIRST_SHOWN && !showsAll ? (
        <Button
          kind="plain"
          compact
          label={t('share.free.showAll', { total: gaps.length })}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
    </Section>
  );
}
