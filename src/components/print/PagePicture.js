import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLOURS } from '../../theme/colours.js';
import { WEIGHTS } from '../../theme/fonts.js';
import { textEms } from '../../theme/textWidth.js';
import { glyphOf } from '../common/display/Icon.js';

const LINE = 1.5;
const ALIGNMENTS = { start: ['left', 0], middle: ['center', 0.5], end: ['right', 1] };

function Words({ text, x, y, size, colour, align, face }) {
  const [textAlign, share] = ALIGNMENTS[align];
  // With an em to spare, no face can make it wrap.
  const width = (textEms(text) + 1) * size;
  const place = { left: x - share * width, top: y - (LINE * size) / 2, width };
  const type = { fontSize: size, lineHeight: LINE * size, color: colour, textAlign };
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.words, face, place, type]}>
      {text}
    </Text>
  );
}

function Piece({ piece }) {
  if (piece.type === 'text') return <Words {...piece} face={WEIGHTS[piece.weight]} />;
  if (piece.type === 'icon') {
    const { fontFamily, character } = glyphOf(piece.icon);
    return <Words {...piece} text={character} align="middle" face={{ fontFamily }} />;
  }
  const { x, y, width, height, radius, fill, stroke } = piece;
  const paint = stroke ? { borderWidth: 1, borderColor: stroke } : { backgroundColor: fill };
  const place = { left: x, top: y, width, height, borderRadius: radius };
  return <View style={[styles.box, place, paint]} />;
}

// The page as it will print. It is drawn at its own size and shrunk whole, since a phone would
// round each small size by itself.
export const PagePicture = memo(function PagePicture({ page, width, label }) {
  const scale = width / page.width;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { width, height: page.height * scale }]}
    >
      <View
        aria-hidden
        style={[styles.page, { width: page.width, height: page.height, transform: [{ scale }] }]}
      >
        {page.pieces.map((piece, index) => (
          <Piece key={index} piece={piece} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: COLOURS.light.card,
    boxShadow: '0 2px 12px #00000024',
  },
  page: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
  box: { position: 'absolute' },
  words: { position: 'absolute', includeFontPadding: false, userSelect: 'none' },
});
