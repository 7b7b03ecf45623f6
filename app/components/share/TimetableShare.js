import { useIsFocused } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverSettings } from '../../util/server';
import EmptyState from '../ui/EmptyState';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import BrightCode from './BrightCode';
import CodeActions from './CodeActions';
import SendButton from './SendButton';
import ShareOptions from './ShareOptions';
import { prepareCopy } from './prepareCopy';

export default function TimetableShare({ timetable }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({ leftOut: [], withNotes: false });
  const { copy, code, subjects, hasNotes } = useMemo(
    () => prepareCopy(timetable, choices),
    [timetable, choices],
  );
  // A link or reminder can open a screen above this one, which must end the brightness and sheets.
  const isFocused = useIsFocused();
  const count = copy.events.length;
  const obstacle = (!count && 'noneChosen') || (!code && 'tooLarge');

  return (
    <Screen
      title={t('share.title')}
      footer={isFocused && count ? <SendButton copy={copy} code={code} /> : null}
    >
      {obstacle ? (
        <EmptyState
          icon={QrCode}
          title={t(`share.${obstacle}.title`)}
          message={t(`share.${obstacle}.message`)}
        />
      ) : null}
      {isFocused && !obstacle ? <BrightCode code={code} /> : null}
      <View style={styles.words}>
        <Text role="heading" size="heading" center>
          {timetable.name}
        </Text>
        <Text size="small" color="muted" center>
          {t('share.contents', { count })}
        </Text>
      </View>
      {obstacle || serverSettings.publicUrl ? null : <Notice message={t('share.needsApp')} />}
      {isFocused ? (
        <ShareOptions
          subjects={subjects}
          hasNotes={hasNotes}
          choices={choices}
          onChange={setChoices}
        />
      ) : null}
      {isFocused && !obstacle ? <CodeActions code={code} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: 4 },
});
