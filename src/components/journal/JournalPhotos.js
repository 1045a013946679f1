import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/tokens.js';
import { PhotoThumb } from '../photo/PhotoThumb.js';

export function JournalPhotos({ photos }) {
  return (
    <View style={styles.photos}>
      {photos.map((photo) => (
        <View key={photo.id} style={styles.photo}>
          <PhotoThumb captioned photo={photo} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: GAP.small, paddingVertical: GAP.medium },
  photo: { flex: 1, maxWidth: '50%', gap: GAP.hair },
});
