import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';
import { Button } from '../controls/Button.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const TONES = {
  hint: { colour: 'accent', icon: 'information-circle' },
  success: { colour: 'green', icon: 'checkmark-circle' },
  warning: { colour: 'orange', icon: 'warning', role: 'alert' },
  error: { colour: 'red', icon: 'alert-circle', role: 'alert' },
};

// A tinted banner. `action` is a Button's props.
export function Notice({ tone = 'hint', title, message, action }) {
  const { colour, icon, role } = TONES[tone];
  return (
    <View role={role} style={[styles.notice, useTheme().tint[colour]]}>
      <Icon name={icon} colour={colour} />
      <View style={styles.words}>
        {Boolean(title) && (
          <AppText phrased size="small" weight="semibold">
            {title}
          </AppText>
        )}
        <AppText phrased size="small">
          {message}
        </AppText>
        {action && <Button variant="outline" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: GAP.small, padding: GAP.medium, borderRadius: RADIUS.field },
  words: { flex: 1, gap: GAP.hair },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: GAP.hair },
});
