import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import DRAWING_GLYPHS from '../../../theme/drawingGlyphs.js';

export const ICON_FONTS = {
  ...Ionicons.font,
  Drawings: require('../../../../assets/drawings.ttf'),
};

const DRAWN = new Map(DRAWING_GLYPHS);

// A name is one of our own drawings, or else one of Ionicons.
export const glyphOf = (name) =>
  DRAWN.has(name)
    ? { fontFamily: 'Drawings', character: DRAWN.get(name) }
    : {
        fontFamily: Ionicons.getFontFamily(),
        character: String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help),
      };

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
