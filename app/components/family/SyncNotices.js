import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { selectAccount } from '../../store/account/slice';
import { detach } from '../../store/family/copies';
import {
  selectIsAppTooOld,
  selectStoppedTimetables,
  selectWaitsForServer,
} from '../../store/family/selectors';
import Notice from '../ui/Notice';
import { useConfirm } from './useConfirm';

/** Whatever keeps this device from syncing, or the account from being recovered, until it is mended. */
export default function SyncNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { needsRecoveryCode } = useSelector(selectAccount);
  const stopped = useSelector(selectStoppedTimetables, shallowEqual);
  const waitsForServer = useSelector(selectWaitsForServer);
  const isAppTooOld = useSelector(selectIsAppTooOld);
  const keepCopy = ({ id, name }) =>
    confirm(
      'keepCopy',
      detach((timetable) => (timetable.id === id ? 'copy' : 'keep')),
      { name },
    );

  return (
    <>
      {stopped.map((timetable) => (
        <Notice
          key={timetable.id}
          tone="warning"
          message={t(timetable.sync.outbox.length ? 'family.stoppedUnsent' : 'family.stopped', {
            name: timetable.name,
          })}
          action={{ label: t('family.keepCopy.action'), onPress: () => keepCopy(timetable) }}
        />
      ))}
      {waitsForServer ? <Notice tone="warning" message={t('family.waitsForServer')} /> : null}
      {isAppTooOld ? <Notice tone="warning" message={t('family.errors.newerFormat')} /> : null}
      {needsRecoveryCode ? (
        <Notice
          tone="warning"
          message={t('family.code.unsaved')}
          action={{
            label: t('family.recoveryCode.action'),
            onPress: () => navigation.navigate('NewRecoveryCode'),
          }}
        />
      ) : null}
    </>
  );
}
