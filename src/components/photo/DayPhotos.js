import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppState } from '../../hooks/useApp.js';
import { MAX_PHOTOS_A_DAY } from '../../store/schemas/photos.js';
import { useDeletePhoto } from './useDeletePhoto.js';
import { usePhotosOn } from './usePhotosOn.js';
import { useT } from '../../hooks/useT.js';
import { takePhoto } from '../../services/photos/photos.js';
import { GAP } from '../../theme/tokens.js';
import { Section } from '../common/rows/Section.js';
import { CameraTile } from './CameraTile.js';
import { DeleteBadge } from './DeleteBadge.js';
import { PhotoNotice } from './PhotoNotice.js';
import { PhotoThumb } from './PhotoThumb.js';

export function DayPhotos({ date }) {
  const t = useT();
  const app = useApp();
  const photos = usePhotosOn(date);
  const recovered = useAppState((state) => state.recoveredPhoto);
  const [outcome, setOutcome] = useState(null);
  const taken = photos.length;

  // A notice would be stale once its photo is deleted, here or in the viewer.
  const dismissNotice = useCallback(() => setOutcome('seen'), []);
  const confirmDelete = useDeletePhoto(dismissNotice);
  useFocusEffect(useCallback(() => dismissNotice, [dismissNotice]));

  async function take() {
    setOutcome('busy');
    setOutcome((await takePhoto(app, date).catch(app.report)) ?? 'notSaved');
  }

  return (
    <Section
      label={
        taken > 0
          ? t('photo.sectionWithCount', { taken, max: MAX_PHOTOS_A_DAY })
          : t('photo.section')
      }
    >
      <View style={styles.places}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.place}>
            <View>
              <PhotoThumb photo={photo} />
              <DeleteBadge
                label={t('photo.delete.numbered', { number: index + 1 })}
                onPress={() => confirmDelete(photo)}
              />
            </View>
          </View>
        ))}
        <View style={[styles.place, styles.rest]}>
          <CameraTile busy={outcome === 'busy'} full={taken >= MAX_PHOTOS_A_DAY} onPress={take} />
        </View>
      </View>
      <PhotoNotice outcome={outcome ?? (recovered?.date === date ? recovered.outcome : null)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  places: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP.hair },
  place: { width: '33.33%', padding: GAP.hair },
  rest: { flexGrow: 1 },
});
