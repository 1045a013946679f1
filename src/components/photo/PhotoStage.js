import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { PhotoImage } from './PhotoImage.js';

// The zoom library loads with the first photo that is opened. If it cannot, the photo still shows.
function useGallery() {
  const { report } = useApp();
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    import('./ZoomGallery.js').then(setLoaded, (error) => {
      report(error);
      setLoaded({ failed: true });
    });
  }, [report]);
  return loaded;
}

// The part of the viewer that the photos fill. `onShow(id)` hears of a swipe to another.
export function PhotoStage({ photos, index, onShow }) {
  const t = useT();
  const { ZoomGallery, failed } = useGallery();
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
      {failed && <PhotoImage photo={photo} whole />}
      {ZoomGallery && room?.height > 0 && (
        <ZoomGallery
          key={photos.map(({ fileName }) => fileName).join()}
          {...{ photos, index, room, onShow }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
