import { Platform, StyleSheet, Text } from 'react-native';
import { useTextScale } from '../../../hooks/useTextScale.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { typeAt, WEIGHTS } from '../../../theme/fonts.js';

// It scales itself, because the platform knows nothing of the app's own Text size.
// `phrased` Japanese breaks between words where the platform can, as short or centred lines need.
export function AppText({
  size = 'body',
  weight = 'regular',
  colour = 'ink',
  centred,
  phrased = centred,
  allowFontScaling = true,
  maxFontSizeMultiplier = Infinity,
  style,
  ...props
}) {
  const theme = useTheme();
  const scale = Math.min(useTextScale(), maxFontSizeMultiplier);
  const type = typeAt(allowFontScaling ? scale : 1)[size];
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS={phrased ? 'push-out' : undefined}
      style={[
        type,
        styles[weight],
        theme.text[colour],
        centred && styles.centred,
        phrased && styles.phrased,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...WEIGHTS,
  centred: { textAlign: 'center' },
  phrased: Platform.select({ web: { lineBreak: 'strict', wordBreak: 'auto-phrase' }, default: {} }),
});
