import { StyleSheet, View } from 'react-native';
import { clipped } from '../../i18n/sentences.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { PhotoThumb } from '../photo/PhotoThumb.js';
import { useIsSeen } from './useIsSeen';

const CAPTION_LENGTH = 100;

// Small thumbnails, with their captions beside them. Below a long list, they are read only once
// the user scrolls to them.
export function PanelPhotos({ photos }) {
  const captions = photos.map(({ caption }) => clipped(caption, CAPTION_LENGTH)).filter(Boolean);
  const [ref, isSeen] = useIsSeen(photos[0].date);
  return (
    <View ref={ref} style={styles.photos}>
      {photos.map((photo, place) => (
        <View key={place} style={styles.photo}>
          <PhotoThumb photo={photo} waits={!isSeen} />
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
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP.small,
    paddingVertical: GAP.small,
  },
  photo: { width: 60 },
  // With less room than this, they go below.
  captions: { flexGrow: 1, flexBasis: 100 },
});
