import { StyleSheet } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useStoredText } from '../../hooks/useStoredText.js';
import { useT } from '../../hooks/useT.js';
import { captionPhoto } from '../../services/photos/photos.js';
import { MAIN_TARGET } from '../../theme/tokens.js';
import { Input } from '../common/controls/Input.js';

export function CaptionField({ photo }) {
  const t = useT();
  const app = useApp();
  const caption = useStoredText(photo.caption, (typed) => {
    captionPhoto(app, photo.id, typed);
    return { text: app.store.data().photos.get(photo.id)?.caption };
  });
  return (
    <Input
      key={caption.version}
      multiline
      label={t('photo.caption')}
      placeholder={t('photo.addCaption')}
      // Nothing here scrolls, so the return key is what puts the keyboard away.
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      style={styles.caption}
      {...caption.field}
    />
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: MAIN_TARGET, maxHeight: 2 * MAIN_TARGET },
});
