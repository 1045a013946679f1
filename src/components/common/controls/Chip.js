import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { FOCUS_RING, GAP, RADIUS, TARGET } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { Icon } from '../display/Icon.js';
import { Touchable } from './Touchable.js';

function Swatch({ mark, colour, selected }) {
  const fill = useTheme().fill[selected ? 'onInk' : colour];
  if (!mark) return <View style={[styles.dot, fill]} />;
  return (
    <View aria-hidden style={[styles.badge, fill]}>
      <AppText
        size="caption"
        weight="bold"
        colour={selected ? colour : 'onInk'}
        allowFontScaling={false}
        centred
      >
        {mark}
      </AppText>
    </View>
  );
}

// A `swatch` is the `{ colour, mark }` of the thing that the chip stands for. Its mark is optional.
export function Chip({ label, icon, mark, swatch, selected, role = 'checkbox', style, ...props }) {
  const theme = useTheme();
  const colour = selected ? 'onInk' : 'ink';
  const fill = swatch?.colour ?? 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[
        styles.chip,
        selected ? [theme.fill[fill], theme.edge[fill]] : [theme.fill.card, theme.edge.border],
        style,
      ]}
      {...props}
    >
      {swatch && <Swatch {...swatch} selected={selected} />}
      {icon && <Icon name={icon} size={16} colour={colour} />}
      {Boolean(mark) && !label.startsWith(mark) && (
        <AppText aria-hidden size="small" weight="bold" colour={colour}>
          {mark}
        </AppText>
      )}
      <AppText size="small" weight="semibold" colour={colour} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...FOCUS_RING.inside,
    minWidth: TARGET,
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: GAP.medium,
    paddingVertical: GAP.hair,
  },
  label: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  badge: { minWidth: 26, marginLeft: -GAP.hair, padding: GAP.hair, borderRadius: RADIUS.pill },
});
