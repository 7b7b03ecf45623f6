import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../ui/Chip';
import ZoomablePhoto from './ZoomablePhoto';

/** Shows the photo that the marked row came from, or the one last chosen. */
export default function PhotoPane({ photos, entries, unused, markedIds, ...handlers }) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState({});
  const marked = entries.find(({ row }) => row.id === markedIds.at(-1));
  const wantedId = choice.markedIds === markedIds ? choice.id : marked?.row.reading?.photoId;
  const photo = photos.find(({ id }) => id === wantedId) ?? photos.at(-1);
  const boxed = entries.filter(({ row }) => row.reading?.box && row.reading.photoId === photo.id);

  return (
    <View style={styles.pane}>
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        entries={boxed}
        markedIds={markedIds}
        unused={unused.filter(({ reading }) => reading.photoId === photo.id)}
        {...handlers}
      />
      {photos.length > 1 ? (
        <View role="radiogroup" style={styles.choice}>
          {photos.map(({ id }, index) => (
            <Chip
              key={id}
              role="radio"
              label={String(index + 1)}
              aria-label={t('draft.photo.number', { number: index + 1 })}
              selected={id === photo.id}
              onPress={() => setChoice({ id, markedIds })}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  choice: { position: 'absolute', left: 6, bottom: 6, flexDirection: 'row', gap: 4 },
});
