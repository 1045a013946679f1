import { StyleSheet, View } from 'react-native';
import { isReminderOn, reminderText } from '../../calendar/reminders/notify.js';
import { useT } from '../../hooks/useT.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';

// A bell over the first time at which it rings, for a row in a list. Nothing when it is off.
export function ReminderBadge({ notify }) {
  const t = useT();
  if (!isReminderOn(notify)) return null;
  return (
    <View role="img" aria-label={reminderText(notify, t)} style={styles.badge}>
      <Icon name="notifications" size={16} colour="accent" />
      <AppText size="caption" weight="semibold" colour="accent" maxFontSizeMultiplier={1.3}>
        {notify.dayBefore ?? notify.sameDay}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center' } });
