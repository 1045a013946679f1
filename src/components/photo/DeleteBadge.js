import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, RADIUS, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Icon } from '../common/display/Icon.js';

// Lies over a thumbnail's corner. It is drawn smaller than its target, to hide little of the photo.
export function DeleteBadge({ label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.badge, useTheme().fill.card]}>
        <Icon name="trash-outline" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: 0, width: TARGET, height: TARGET, padding: GAP.small },
  badge: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
