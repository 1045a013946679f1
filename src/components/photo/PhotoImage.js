import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { Picture } from './Picture';
import { usePhotoUri } from './usePhotoUri.js';

// Fills its parent, which names it. `whole` shows all of the photo instead of cropping it.
export function PhotoImage({ photo, whole, onLoad }) {
  const t = useT();
  const uri = usePhotoUri(photo.fileName);
  const [brokenUri, setBrokenUri] = useState(null);

  if (uri === undefined) return null;
  if (uri === null || uri === brokenUri) {
    return (
      <View style={styles.missing}>
        <Icon name="image-outline" size={28} colour="secondary" />
        {whole && (
          <AppText size="small" colour="secondary" centred>
            {t('photo.unreadable')}
          </AppText>
        )}
      </View>
    );
  }
  return <Picture uri={uri} whole={whole} onLoad={onLoad} onError={() => setBrokenUri(uri)} />;
}

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.small },
});
