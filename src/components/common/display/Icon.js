import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import DRAWING_GLYPHS from '../../../theme/drawingGlyphs.js';
import ICON_GLYPHS from '../../../theme/iconGlyphs.js';

export const ICON_FONTS = {
  Ionicons: require('../../../../assets/fonts/Ionicons.ttf'),
  Drawings: require('../../../../assets/drawings.ttf'),
};

const DRAWN = new Map(DRAWING_GLYPHS);
const IONICONS = new Map(ICON_GLYPHS);

// A name is one of our own drawings, or else one of Ionicons. `npm run fonts` takes in a new one.
export const glyphOf = (name) =>
  DRAWN.has(name)
    ? { fontFamily: 'Drawings', character: DRAWN.get(name) }
    : { fontFamily: 'Ionicons', character: IONICONS.get(name) ?? IONICONS.get('help') };

export function Icon({ name, size = 20, colour = 'ink' }) {
  const { fontFamily, character } = glyphOf(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, useTheme().text[colour], { fontFamily, fontSize: size, minWidth: size }]}
    >
      {character}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontWeight: 'normal', textAlign: 'center', userSelect: 'none' },
});
