import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS, TARGET } from '../../../theme/tokens.js';
import { Icon } from '../display/Icon.js';
import { Input } from './Input.js';

export function SearchField(props) {
  return (
    <View style={styles.field}>
      <Input
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        style={styles.input}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" colour="secondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: TARGET, borderRadius: RADIUS.pill },
  icon: { position: 'absolute', left: GAP.large, pointerEvents: 'none' },
});
