import { StyleSheet, View } from 'react-native';
import { GAP } from '../../../theme/tokens.js';
import { Button } from '../controls/Button.js';
import { Headline } from './Headline.js';

// `action` is the next step: a Button's props.
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.empty}>
      <Headline icon={icon} title={title} message={message} />
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: GAP.large,
    paddingHorizontal: GAP.large,
    paddingVertical: 2 * GAP.section,
  },
});
