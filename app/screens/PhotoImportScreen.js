import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import CropStep from '../components/photo/CropStep';
import LimitStep from '../components/photo/LimitStep';
import PickStep from '../components/photo/PickStep';
import { usePhotoImport } from '../components/photo/usePhotoImport';
import { selectPhotoUsage } from '../store/photo';
import { selectSettings } from '../store/settings';

/** With `join`, the rows go into the open draft. With `picture`, it starts at the crop. */
export default function PhotoImportScreen({ route }) {
  const { join = false, picture } = route.params ?? {};
  const navigation = useNavigation();
  const { left, purchased } = useSelector(selectPhotoUsage, shallowEqual);
  const { activeTimetableId: timetableId } = useSelector(selectSettings);
  const showDraft = () => navigation.popTo('ImportPreview');
  function showGrid(photoId) {
    showDraft();
    navigation.navigate('FixGrid', { photoId });
  }
  const flow = usePhotoImport({ picture, join, onRead: showDraft, onGrid: showGrid });
  const openEditor = () =>
    navigation.navigate(timetableId ? 'EventEditor' : 'TimetableEditor', { timetableId });
  const typeInstead = join ? showDraft : openEditor;

  // The read that takes the last use is on its way to the draft, and is no attempt past the limit.
  const isRefused = left === 0 && (!flow.picture || flow.failure?.code === 'photoLimit');
  useEffect(() => {
    if (isRefused && !purchased) navigation.navigate('Paywall');
  }, [isRefused, purchased, navigation]);

  // On iOS, dragging the crop to the right would also swipe the screen away.
  const isCropping = Boolean(flow.picture) && !isRefused;
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: !isCropping }),
    [navigation, isCropping],
  );

  if (isCropping) return <CropStep flow={flow} onType={typeInstead} />;
  if (!isRefused) return <PickStep flow={flow} join={join} />;
  const unlock = () => navigation.navigate('Paywall');
  return <LimitStep purchased={purchased} onUnlock={unlock} onType={typeInstead} />;
}
