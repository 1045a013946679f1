import { StyleSheet, View } from 'react-native';
import { useLook } from '../../hooks/useLook.js';
import { GAP, RADIUS, TARGET } from '../../theme/tokens.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

// Lies over a thumbnail's corner. It is drawn smaller than its target, to hide little of the photo.
export function DeleteBadge({ label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.badge, useLook().fill.card]}>
        <Icon name="trash-outline" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: 0, width: TARGET, height: TARGET, padding: GAP.small },
  badge: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
