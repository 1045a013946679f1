import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { FOCUS_RING } from '../../theme/tokens.js';
import { FittedPhoto } from './FittedPhoto.js';

const ZOOM = 3;

// The gallery zooms and pans by touch alone. This one scrolls, which arrow keys, a mouse wheel and
// a screen reader can do too.
export function EnlargedPhoto({ photo, room }) {
  const t = useT();
  const down = useRef(null);
  const across = useRef(null);

  function centre(width, height) {
    across.current?.scrollTo({ x: (width - room.width) / 2, animated: false });
    down.current?.scrollTo({ y: (height - room.height) / 2, animated: false });
  }

  return (
    <ScrollView ref={down} contentContainerStyle={styles.filling}>
      <ScrollView
        ref={across}
        horizontal
        role="group"
        tabIndex={0}
        aria-label={photo.caption || t('items.photo')}
        onContentSizeChange={centre}
        style={FOCUS_RING.inside}
        contentContainerStyle={[styles.filling, styles.centred]}
      >
        <FittedPhoto photo={photo} room={room} zoom={ZOOM} />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
