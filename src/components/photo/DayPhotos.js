import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { MAX_PHOTOS_A_DAY } from '../../store/schemas/photos.js';
import { GAP } from '../../theme/tokens.js';
import { Section } from '../common/rows/Section.js';
import { AddPhoto } from './AddPhoto.js';
import { DeleteBadge } from './DeleteBadge.js';
import { PhotoThumb } from './PhotoThumb.js';
import { useDeletePhoto } from './useDeletePhoto.js';
import { usePhotosOn } from './usePhotosOn.js';

export function DayPhotos({ date }) {
  const t = useT();
  const photos = usePhotosOn(date);
  const confirmDelete = useDeletePhoto();
  const taken = photos.length;
  const label =
    taken > 0 ? t('photo.sectionWithCount', { taken, max: MAX_PHOTOS_A_DAY }) : t('photo.section');

  return (
    <Section label={label}>
      {taken > 0 && (
        <View style={styles.places}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.place}>
              <View>
                <PhotoThumb photo={photo} captioned />
                <DeleteBadge
                  label={t('photo.delete.numbered', { number: index + 1 })}
                  onPress={() => confirmDelete(photo)}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      <AddPhoto key={date} date={date} />
    </Section>
  );
}

const styles = StyleSheet.create({
  places: { flexDirection: 'row', margin: -GAP.hair },
  place: { width: '33.33%', padding: GAP.hair },
});
