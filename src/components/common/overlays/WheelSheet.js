import { StyleSheet, View } from 'react-native';
import { useT } from '../../../hooks/useT.js';
import { GAP } from '../../../theme/tokens.js';
import { Button } from '../controls/Button.js';
import { AppText } from '../display/AppText.js';
import { Sheet } from './Sheet.js';

// Holds Wheels side by side.
export function WheelSheet({ title, hint, onDone, onClear, onClose, children }) {
  const t = useT();
  const closeAnd = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {Boolean(hint) && (
        <AppText phrased size="small" colour="secondary">
          {hint}
        </AppText>
      )}
      <View style={[styles.line, styles.wheels]}>{children}</View>
      <View style={styles.line}>
        {onClear && (
          <Button
            large
            variant="outline"
            label={t('common.clear')}
            onPress={closeAnd(onClear)}
            style={styles.button}
          />
        )}
        <Button large label={t('common.done')} onPress={closeAnd(onDone)} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', gap: GAP.small },
  wheels: { alignItems: 'center' },
  button: { flex: 1 },
});
