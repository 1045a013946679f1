import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { ZoomGallery } from './ZoomGallery.js';

// The part of the viewer that the photos fill. `onShow(id)` hears of a swipe to another.
export function PhotoStage({ photos, index, onShow }) {
  const t = useT();
  const [room, setRoom] = useState(null);
  const photo = photos[index];

  return (
    <View
      accessible
      role="img"
      aria-label={photo.caption || t('items.photo')}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={styles.stage}
    >
      {room?.height > 0 && (
        <ZoomGallery
          key={photos.map(({ fileName }) => fileName).join()}
          {...{ photos, index, room, onShow }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
