import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

// `onLoad` is given `{ source }`, which has the picture's width and height.
export const Picture = ({ uri, whole, onLoad, onError }) => (
  <Image
    source={{ uri }}
    accessibilityLabel=""
    contentFit={whole ? 'contain' : 'cover'}
    // Zooming needs every pixel, and not only as many as the view has.
    allowDownscaling={!whole}
    // A disk cache would keep a copy after the photo is deleted.
    cachePolicy="memory"
    onLoad={onLoad}
    onError={onError}
    style={styles.picture}
  />
);

const styles = StyleSheet.create({ picture: { flex: 1, pointerEvents: 'none' } });
