import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinParts } from '../../util/joinParts';
import { formatDate } from '../../util/time/format';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

const MOST_LISTED = 200;

/** What a calendar file held and the draft does not, each with its reason. */
export default function SkippedEntries({ skipped }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const more = skipped.length - MOST_LISTED;
  const hasCut = skipped.some(({ reason }) => reason === 'cutShort');
  return (
    <>
      <Notice
        message={t(hasCut ? 'files.skipped.orCut' : 'files.skipped.count', {
          count: skipped.length,
        })}
        action={{ label: t('files.skipped.show'), onPress: () => setOpen(true) }}
      />
      {isOpen ? (
        <Sheet title={t('files.skipped.title')} onClose={() => setOpen(false)}>
          {/* It takes focus, so that a keyboard can scroll it. */}
          <View tabIndex={0}>
            {skipped.slice(0, MOST_LISTED).map(({ title, reason, date }, index) => (
              <ListRow
                key={index}
                label={title}
                detail={joinParts(
                  t(`files.reasons.${reason}`),
                  date && formatDate(date, 'calendarField'),
                )}
              />
            ))}
          </View>
          {more > 0 ? <Text color="muted">{t('files.more', { number: more })}</Text> : null}
        </Sheet>
      ) : null}
    </>
  );
}
