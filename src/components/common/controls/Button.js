import { StyleSheet } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { FOCUS_RING, GAP, MAIN_TARGET, RADIUS, TARGET } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { Icon } from '../display/Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  main: { fill: 'ink', text: 'onInk' },
  danger: { fill: 'red', text: 'onInk' },
  outline: { fill: 'card', text: 'ink', outlined: true },
  quiet: { text: 'accent' },
  quietDanger: { text: 'red' },
};

export function Button({ label, icon, variant = 'main', large, style, ...props }) {
  const theme = useTheme();
  const { fill, text, outlined } = VARIANTS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        large && styles.large,
        theme.fill[fill],
        outlined && [styles.outlined, theme.edge.border],
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} colour={text} />}
      <AppText
        size={large ? 'body' : 'small'}
        weight="semibold"
        colour={text}
        centred
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...FOCUS_RING.inside,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.small,
    borderRadius: RADIUS.pill,
  },
  large: { minHeight: MAIN_TARGET },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
