import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { useTheme } from '../../hooks/useTheme.js';
import { WEIGHTS } from '../../theme/fonts.js';
import { glyphOf } from '../common/display/Icon.js';
import {
  isWideMark,
  MARKER_GAP,
  MARKER_SIZE,
  SMALL_MARKER_SIZE,
  WIDE_MARKER_WIDTH,
} from './cellLayout.js';

// A single Text, icon or not: a month has up to 126 of these.
export const CellMarker = memo(function CellMarker({ icon, mark, colour, title, markerStyle }) {
  const theme = useTheme();
  const style = [styles.marker, theme.text[colour], theme.tint[colour]];
  const face = icon ? [styles.icon, { fontFamily: glyphOf(icon).fontFamily }] : styles.mark;
  const sign = icon ? glyphOf(icon).character : mark;

  if (markerStyle === 'labelled') {
    return (
      <Text allowFontScaling={false} numberOfLines={1} style={[style, styles.labelled]}>
        <Text style={[face, styles.inline]}>{sign}</Text> {title}
      </Text>
    );
  }
  return (
    <Text
      allowFontScaling={false}
      style={[
        style,
        face,
        styles[markerStyle],
        markerStyle === 'tile' && isWideMark(mark) && styles.wideTile,
      ]}
    >
      {markerStyle === 'small' ? splitGraphemes(sign).next().value : sign}
    </Text>
  );
});

const styles = StyleSheet.create({
  marker: {
    height: MARKER_SIZE,
    lineHeight: MARKER_SIZE,
    marginTop: MARKER_GAP,
    marginHorizontal: MARKER_GAP / 2,
    borderRadius: 7,
    position: 'static',
    textAlign: 'center',
  },
  icon: { fontSize: 12 },
  mark: { ...WEIGHTS.bold, fontSize: 11 },
  tile: { width: MARKER_SIZE },
  wideTile: { width: WIDE_MARKER_WIDTH },
  small: {
    width: SMALL_MARKER_SIZE,
    height: SMALL_MARKER_SIZE,
    lineHeight: SMALL_MARKER_SIZE,
    marginTop: 0,
    marginHorizontal: 0.25,
    fontSize: 10,
    borderRadius: 4,
  },
  labelled: {
    ...WEIGHTS.semibold,
    width: '92%',
    paddingHorizontal: 5,
    fontSize: 11,
    textAlign: 'left',
  },
  inline: { fontSize: 11 },
});
