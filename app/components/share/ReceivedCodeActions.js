import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openInApp } from '../../util/installedApp/openInApp';
import Button from '../ui/Button';

/** What else can be done with a friend's timetable, besides saving it. */
export default function ReceivedCodeActions({ timetable, link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const look = { kind: 'secondary', compact: true, style: styles.action };
  return (
    <View style={styles.actions}>
      <Button
        {...look}
        icon={Users}
        label={t('share.together.title')}
        onPress={() => navigation.navigate('BothFree', { timetable })}
      />
      {openInApp ? (
        <Button
          {...look}
          icon={Smartphone}
          label={t('share.openInApp')}
          onPress={() => openInApp(link)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
