import { StyleSheet, useWindowDimensions } from 'react-native';
import { textEms } from '../../../theme/textWidth.js';
import { GAP, TARGET, TYPE } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';

const SCALES = [1.4, 1.2, 1, 0.9];

// As large as one line between the header's two buttons allows. It wraps only at its smallest.
export function ScreenTitle({ title }) {
  const room = useWindowDimensions().width - 2 * (TARGET + GAP.small);
  const width = textEms(title) * TYPE.title.fontSize;
  return (
    <AppText
      role="heading"
      size="title"
      weight="semibold"
      centred
      numberOfLines={2}
      maxFontSizeMultiplier={SCALES.find((scale) => scale * width <= room) ?? SCALES.at(-1)}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
