import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/tokens.js';
import { useTextRoom } from '../common/display/useTextRoom.js';
import { PhotoThumb } from '../photo/PhotoThumb.js';

// With less, a third of the card breaks a caption's words.
const THREE_ABREAST_FROM_ROOM = 360;

export function JournalPhotos({ photos }) {
  const isThreeAbreast = useTextRoom() >= THREE_ABREAST_FROM_ROOM && photos.length > 2;
  return (
    <View style={styles.photos}>
      {photos.map((photo) => (
        <View key={photo.id} style={[styles.photo, isThreeAbreast && styles.third]}>
          <PhotoThumb captioned photo={photo} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -GAP.hair,
    paddingVertical: GAP.small,
  },
  photo: { width: '50%', padding: GAP.hair },
  third: { width: '33.33%' },
});
