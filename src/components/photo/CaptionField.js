import { StyleSheet } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useAutosave } from '../../hooks/useAutosave.js';
import { useT } from '../../hooks/useT.js';
import { captionPhoto } from '../../services/photos/photos.js';
import { MAIN_TARGET } from '../../theme/tokens.js';
import { Input } from '../common/controls/Input.js';

export function CaptionField({ photo }) {
  const t = useT();
  const app = useApp();
  const autosave = useAutosave((text) => captionPhoto(app, photo.id, text));
  return (
    <Input
      multiline
      label={t('photo.caption')}
      placeholder={t('photo.addCaption')}
      initialText={photo.caption}
      // Nothing here scrolls, so the return key is what puts the keyboard away.
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      onChangeText={autosave.change}
      onBlur={autosave.flush}
      style={styles.caption}
    />
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: MAIN_TARGET, maxHeight: 2 * MAIN_TARGET },
});
