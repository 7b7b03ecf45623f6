import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import FamilyOpener from '../family/FamilyOpener';
import PendingPhotoOpener from '../photo/PendingPhotoOpener';
import ReminderOpener from '../reminders/ReminderOpener';
import ShareLinkOpener from '../share/ShareLinkOpener';
import WidgetOpener from '../widgets/WidgetOpener';

/** The parts that open a screen when asked from outside the app. */
export default function Openers() {
  const navigation = useNavigation();
  const [canNavigate, setCanNavigate] = useState(false);
  useEffect(() => navigation.addListener('ready', () => setCanNavigate(true)), [navigation]);

  if (!canNavigate) return null;
  return (
    <>
      <FamilyOpener />
      <ShareLinkOpener />
      <ReminderOpener />
      <PendingPhotoOpener />
      <WidgetOpener />
    </>
  );
}
