import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { IconButton } from '../common/controls/IconButton.js';
import { AppText } from '../common/display/AppText.js';
import { EnlargedPhoto } from './EnlargedPhoto.js';

// Lays a button over the gallery in `children`, which puts the enlarged `photo` in its place.
export function Magnifier({ photo, children }) {
  const t = useT();
  const [room, setRoom] = useState(null);
  const [enlargedId, setEnlargedId] = useState(null);
  const isEnlarged = enlargedId === photo.id;
  if (enlargedId && !isEnlarged) setEnlargedId(null);

  return (
    <>
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.room}>
        <IconButton
          icon={isEnlarged ? 'contract' : 'expand'}
          label={isEnlarged ? t('photo.zoomOut') : t('photo.zoomIn')}
          fill="card"
          onPress={() => setEnlargedId(isEnlarged ? null : photo.id)}
          style={styles.button}
        />
        {isEnlarged && room?.height > 0 ? <EnlargedPhoto photo={photo} room={room} /> : children}
      </View>
      <AppText size="caption" colour="secondary" centred style={styles.hint}>
        {isEnlarged ? t('photo.scrollHint') : t('photo.zoomHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  button: { position: 'absolute', zIndex: 1, top: GAP.small, right: GAP.small },
  hint: { marginTop: GAP.small, paddingHorizontal: GAP.large },
});
