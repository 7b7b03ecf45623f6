import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { GAP, READABLE_WIDTH, useTheme } from '../../context/theme';
import Checkbox from '../ui/Checkbox';
import ChipChoice from '../ui/ChipChoice';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import CheckRow from './CheckRow';
import { describeDifferences } from './describeDifferences';

const SECTIONS = ['conflicts', 'added', 'changed', 'removed'];

function Colors({ colors }) {
  return colors?.map((backgroundColor, index) => (
    <View key={index} style={[styles.dot, { backgroundColor }]} />
  ));
}

/** An update's differences in words. `choices` says by id which are accepted, where the user has. */
export default function DifferenceList({ differences, choices, onChange, header }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lines = useMemo(() => describeDifferences(differences), [differences]);
  const sections = SECTIONS.map((key) => ({
    key,
    data: lines.filter(({ section }) => section === key),
  })).filter(({ data }) => data.length);

  const isAccepted = ({ differences: [{ id, ticked }] }) => choices[id] ?? ticked;
  function accept(some, isOn) {
    const ids = some.flatMap((line) => line.differences.map(({ id }) => [id, isOn]));
    onChange({ ...choices, ...Object.fromEntries(ids) });
  }

  function drawHeading({ section: { key, data } }) {
    const title = t(`share.update.sections.${key}`);
    return (
      <View style={[styles.heading, { borderColor: colors.border }]}>
        <Text role="heading" size="small" bold color="primary" style={styles.title}>
          {title}
        </Text>
        {data.length > 1 && key !== 'conflicts' ? (
          <Checkbox
            label={t('share.update.allOf', { title })}
            checked={data.every(isAccepted) || (data.some(isAccepted) && 'mixed')}
            onChange={(isOn) => accept(data, isOn)}
          />
        ) : null}
      </View>
    );
  }

  function drawLine({ item: line }) {
    const { label, detail } = line;
    if (line.section === 'conflicts') {
      return (
        <View style={styles.question}>
          <ListRow label={label} detail={detail}>
            <Colors colors={line.colors} />
          </ListRow>
          <ChipChoice
            options={[
              { value: false, label: t('share.update.keepMine') },
              { value: true, label: t('share.update.takeTheirs') },
            ]}
            value={isAccepted(line)}
            onChange={(isOn) => accept([line], isOn)}
          />
        </View>
      );
    }
    return (
      <CheckRow
        label={label}
        detail={detail}
        checked={isAccepted(line)}
        onChange={(isOn) => accept([line], isOn)}
      >
        <Colors colors={line.colors} />
      </CheckRow>
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ differences: [{ id }] }) => id}
      renderSectionHeader={drawHeading}
      renderItem={drawLine}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      initialNumToRender={30}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', paddingHorizontal: GAP },
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
  question: { paddingBottom: 8 },
  dot: { width: 16, height: 16, borderRadius: 8 },
});
