import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { IconButton } from '../common/controls/IconButton.js';
import { useTextRoom } from '../common/display/useTextRoom.js';

// What a long date needs beside a Stamp button with its name.
const NAMED_FROM_ROOM = 375;

// Stamp and +. `fill` sets Stamp off from what it stands on.
export function DayActions({ fill, onStamp, onAdd }) {
  const t = useT();
  const theme = useTheme();
  const isNamed = useTextRoom() >= NAMED_FROM_ROOM;
  const stamp = { icon: 'stamp', label: t('panel.stamp'), onPress: onStamp };
  return (
    <>
      {onStamp && isNamed && (
        <Button variant="outline" style={[styles.stamp, theme.fill[fill]]} {...stamp} />
      )}
      {onStamp && !isNamed && <IconButton fill={fill} size={20} {...stamp} />}
      <IconButton icon="add" label={t('day.add')} colour="onInk" fill="ink" onPress={onAdd} />
    </>
  );
}

const styles = StyleSheet.create({
  stamp: { gap: GAP.hair, paddingHorizontal: GAP.medium, borderWidth: 0 },
});
