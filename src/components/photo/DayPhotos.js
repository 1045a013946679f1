import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useAppState } from '../../hooks/useApp.js';
import { usePhotosOn } from '../../hooks/usePhotosOn.js';
import { useT } from '../../hooks/useT.js';
import { MAX_PHOTOS_A_DAY, takePhoto } from '../../services/photos.js';
import { GAP } from '../../theme/tokens.js';
import { Section } from '../common/Section.js';
import { CameraTile } from './CameraTile.js';
import { PhotoNotice } from './PhotoNotice.js';
import { PhotoThumb } from './PhotoThumb.js';

export function DayPhotos({ date }) {
  const t = useT();
  const app = useApp();
  const photos = usePhotosOn(date);
  const recovered = useAppState((state) => state.recoveredPhoto);
  const [outcome, setOutcome] = useState(null);
  const taken = photos.length;

  // A notice would be stale after a visit to the viewer, where its photo may be deleted.
  useFocusEffect(useCallback(() => () => setOutcome('seen'), []));

  async function take() {
    setOutcome('busy');
    setOutcome(await takePhoto(app, date).catch(() => 'notSaved'));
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
        {photos.map((photo) => (
          <View key={photo.id} style={styles.place}>
            <PhotoThumb photo={photo} />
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
