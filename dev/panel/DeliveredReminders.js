import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { IconButton } from '../../src/components/common/controls/IconButton.js';
import { Row } from '../../src/components/common/rows/Row.js';
import { RowGroup } from '../../src/components/common/rows/RowGroup.js';
import { useApp } from '../../src/hooks/useApp.js';
import { useTheme } from '../../src/hooks/useTheme.js';
import { COLUMN, GAP } from '../../src/theme/tokens.js';

// A real phone shows its notifications itself.
const NOTHING_RECORDED = createStore(() => ({ delivered: [] }));

// Shows the newest one above the screens, which move down for it, so it covers no control.
export function DeliveredReminders() {
  const theme = useTheme();
  const { scheduler } = useApp().device;
  const delivered = useStore(scheduler.phone ?? NOTHING_RECORDED, (phone) => phone.delivered);
  const newest = delivered.at(-1);
  if (!newest) return null;

  return (
    <View role="log" aria-label="Delivered reminders" style={theme.fill.track}>
      <View style={styles.tray}>
        <RowGroup>
          <Row
            look={
              delivered.length > 1 ? { mark: `${delivered.length}` } : { icon: 'notifications' }
            }
            title={newest.title}
            detail={newest.body}
            detailLines={4}
            onPress={() => scheduler.tap(newest)}
            action={
              <IconButton
                icon="close"
                label="Dismiss reminder"
                colour="secondary"
                onPress={() => scheduler.dismiss(newest.id)}
              />
            }
          />
        </RowGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ tray: { ...COLUMN, padding: GAP.small } });
