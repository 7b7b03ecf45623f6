import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import GroupDetails from '../components/family/GroupDetails';
import NoGroup from '../components/family/NoGroup';
import SyncNotices from '../components/family/SyncNotices';
import Screen from '../components/ui/Screen';
import { syncNow } from '../store/family';
import { selectGroup } from '../store/family/selectors';

export default function FamilyScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const group = useSelector(selectGroup);
  useFocusEffect(useCallback(() => void dispatch(syncNow()), [dispatch]));

  return (
    <Screen title={t('family.title')}>
      <SyncNotices />
      {group ? <GroupDetails /> : <NoGroup />}
    </Screen>
  );
}
