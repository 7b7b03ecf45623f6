import { NEWEST_FORMAT, isNewerFormat } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectGroup, selectWaitsForServer } from '../../store/family/selectors';
import Notice from '../ui/Notice';

/** Says when sync is held up because the server, or this app, is too old for a timetable. */
export default function FormatNotices() {
  const { t } = useTranslation();
  const waitsForServer = useSelector(selectWaitsForServer);
  const isAppTooOld = useSelector((state) =>
    selectGroup(state)?.timetables.some(({ format }) => isNewerFormat(format, NEWEST_FORMAT)),
  );
  return (
    <>
      {waitsForServer ? <Notice tone="warning" message={t('family.waitsForServer')} /> : null}
      {isAppTooOld ? <Notice tone="warning" message={t('family.errors.newerFormat')} /> : null}
    </>
  );
}
