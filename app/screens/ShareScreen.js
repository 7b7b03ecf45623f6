import { useIsFocused } from '@react-navigation/native';
import { copyToShare, encodeShareLink } from '@weekly-timetable/core';
import { makeQrCode } from '@weekly-timetable/core/share/qrCode.js';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useShowError } from '../components/common/useShowError';
import BrightCode from '../components/share/BrightCode';
import SendButtons from '../components/share/SendButtons';
import ShareOptions from '../components/share/ShareOptions';
import EmptyState from '../components/ui/EmptyState';
import ListRow from '../components/ui/ListRow';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { selectTimetable } from '../store/timetables';
import { shareCalendarFile } from '../util/files';
import { APP_LINK_BASE, serverSettings } from '../util/server';

function prepare(timetable, withNotes) {
  if (!timetable?.events.length) return { obstacle: 'empty' };
  const copy = copyToShare(timetable, { withNotes });
  if (!copy.events.length) return { obstacle: 'noneChosen' };
  const baseUrl = serverSettings.publicUrl ?? APP_LINK_BASE;
  const code = makeQrCode(encodeShareLink(copy, { baseUrl, withNotes }));
  return { copy, code, obstacle: code ? null : 'tooLarge' };
}

export default function ShareScreen({ route }) {
  const { t } = useTranslation();
  const timetable = useSelector((state) => selectTimetable(state, route.params.timetableId));
  const showError = useShowError('files');
  const [withNotes, setWithNotes] = useState(false);
  const { copy, code, obstacle } = useMemo(
    () => prepare(timetable, withNotes),
    [timetable, withNotes],
  );
  // A link or reminder can open a screen above this one, which must end the brightness.
  const isFocused = useIsFocused();

  return (
    <Screen title={t('share.title')} footer={copy ? <SendButtons copy={copy} code={code} /> : null}>
      {obstacle ? (
        <EmptyState
          icon={obstacle === 'empty' ? CalendarPlus : QrCode}
          title={t(`share.${obstacle}.title`)}
          message={t(`share.${obstacle}.message`)}
        />
      ) : null}
      {code && isFocused ? <BrightCode code={code} timetable={copy} /> : null}
      {obstacle === 'empty' ? null : (
        <ShareOptions timetable={timetable} withNotes={withNotes} onWithNotes={setWithNotes} />
      )}
      {copy ? (
        <ListRow
          icon={CalendarPlus}
          label={t('files.addToCalendar')}
          onPress={() => shareCalendarFile(copy).catch(showError)}
        />
      ) : null}
      {code && !serverSettings.publicUrl ? <Notice message={t('share.needsApp')} /> : null}
    </Screen>
  );
}
