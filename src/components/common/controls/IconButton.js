import { StyleSheet } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { FOCUS_RING, RADIUS, TARGET } from '../../../theme/tokens.js';
import { Icon } from '../display/Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, colour = 'ink', fill, size = 22, style, ...props }) {
  const theme = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, theme.fill[fill], style]} {...props}>
      <Icon name={icon} size={size} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...FOCUS_RING.inside,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
