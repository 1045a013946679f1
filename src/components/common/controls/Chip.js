import { StyleSheet } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { FOCUS_RING, GAP, RADIUS, TARGET } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { Icon } from '../display/Icon.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, icon, mark, selected, role = 'checkbox', style, ...props }) {
  const theme = useTheme();
  const colour = selected ? 'onInk' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[
        styles.chip,
        selected ? [theme.fill.ink, theme.edge.ink] : [theme.fill.card, theme.edge.border],
        style,
      ]}
      {...props}
    >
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
  },
  label: { flexShrink: 1 },
});
