import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, MAIN_TARGET, RADIUS } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';

const ICON_SIZE = 22;

// One way to add a photo. Without `onPress` it is disabled.
export function SourceTile({ icon, label, busy, onPress }) {
  const theme = useTheme();
  // A disabled Touchable fades, but this one's words must be read.
  const Tile = onPress ? Touchable : View;
  const state = onPress
    ? { 'aria-busy': busy, onPress }
    : { accessible: true, 'aria-disabled': true };
  return (
    <Tile role="button" {...state} style={[styles.tile, theme.edge.border]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.colours.accent} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} colour={onPress ? 'accent' : 'secondary'} />
      )}
      <AppText
        size="small"
        weight="semibold"
        colour={onPress ? 'ink' : 'secondary'}
        centred
        style={styles.label}
      >
        {label}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MAIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.small,
    padding: GAP.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.field,
  },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  label: { flexShrink: 1 },
});
