import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { RADIUS, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { PhotoImage } from './PhotoImage.js';

// A square that opens the viewer.
export function PhotoThumb({ photo }) {
  const t = useT();
  const theme = useTheme();
  const router = useRouter();
  return (
    <Touchable
      aria-label={joinDetails([t('items.photo'), photo.caption], t)}
      onPress={() => router.navigate({ pathname: '/photo/[id]', params: { id: photo.id } })}
      style={[styles.thumb, theme.fill.track]}
    >
      <PhotoImage photo={photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: { minWidth: TARGET, aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
});
