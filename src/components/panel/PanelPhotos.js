import { StyleSheet, View } from 'react-native';
import { clipped } from '../../i18n/sentences.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { PhotoThumb } from '../photo/PhotoThumb.js';

const CAPTION_LENGTH = 100;

// Small thumbnails, with their captions beside them.
export function PanelPhotos({ photos }) {
  const captions = photos.map(({ caption }) => clipped(caption, CAPTION_LENGTH)).filter(Boolean);
  return (
    <View style={styles.photos}>
      {photos.map((photo) => (
        <View key={photo.id} style={styles.photo}>
          <PhotoThumb photo={photo} />
        </View>
      ))}
      <AppText
        aria-hidden
        size="caption"
        colour="secondary"
        numberOfLines={3}
        style={styles.captions}
      >
        {captions.join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    paddingVertical: GAP.small,
  },
  photo: { width: 60 },
  captions: { flex: 1 },
});
