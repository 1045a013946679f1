import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { WEIGHTS } from '../../../theme/fonts.js';
import { TYPE } from '../../../theme/tokens.js';

export function AppText({
  size = 'body',
  weight = 'regular',
  colour = 'ink',
  centred,
  style,
  ...props
}) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[size], styles[weight], theme.text[colour], centred && styles.centred, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, ...WEIGHTS, centred: { textAlign: 'center' } });
