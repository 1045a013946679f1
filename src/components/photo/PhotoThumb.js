import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { itemLink } from '../../calendar/items.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { clipped, joinDetails } from '../../i18n/sentences.js';
import { GAP, RADIUS, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { PhotoImage } from './PhotoImage.js';

// The viewer has all of a longer one.
const CAPTION_LENGTH = 120;

// A square that opens the viewer. `captioned` puts the caption below it, and one that `waits`
// does not read its file yet.
export function PhotoThumb({ photo, captioned, waits }) {
  const t = useT();
  const theme = useTheme();
  const router = useRouter();
  const caption = clipped(photo.caption, CAPTION_LENGTH);
  return (
    <Touchable
      aria-label={joinDetails([t('items.photo'), caption], t)}
      onPress={() => router.navigate(itemLink({ kind: 'photo', record: photo }))}
      style={styles.thumb}
    >
      <View style={[styles.square, theme.fill.track]}>
        {!waits && <PhotoImage photo={photo} />}
      </View>
      {captioned && caption !== '' && (
        <AppText size="caption" numberOfLines={3} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: { minWidth: TARGET, borderRadius: RADIUS.field },
  square: { aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
  caption: { marginTop: GAP.hair, marginHorizontal: GAP.hair },
});
