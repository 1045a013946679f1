import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { useT } from '../../hooks/useT.js';
import { GAP, RADIUS, TARGET } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { Touchable } from '../common/controls/Touchable.js';

const ICON_SIZE = 24;

export function CameraTile({ busy, full, onPress }) {
  const t = useT();
  const theme = useTheme();
  // A disabled Touchable fades, but this one's words must be read.
  const Tile = full ? View : Touchable;
  const state = full ? { accessible: true, 'aria-disabled': true } : { 'aria-busy': busy, onPress };
  return (
    <Tile role="button" {...state} style={[styles.tile, theme.edge.border, full && styles.slim]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.colours.accent} style={styles.spinner} />
      ) : (
        <Icon name="camera-outline" size={ICON_SIZE} colour={full ? 'secondary' : 'accent'} />
      )}
      <AppText
        size="small"
        weight="semibold"
        colour={full ? 'secondary' : 'ink'}
        centred
        style={styles.label}
      >
        {full ? t('photo.limit') : t('photo.take')}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 2 * TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: GAP.hair,
    columnGap: GAP.small,
    padding: GAP.hair,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.field,
  },
  slim: { minHeight: TARGET, flexDirection: 'row' },
  spinner: { height: ICON_SIZE },
  label: { flexShrink: 1 },
});
