import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { monthOf } from '../../utils/dates.js';
import { Button } from '../common/controls/Button.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Toolbar } from '../common/controls/Toolbar.js';

export const MonthControls = memo(function MonthControls({ onTurn, onJump, onMenu }) {
  const t = useT();
  const today = useToday();
  return (
    <Toolbar>
      <IconButton icon="chevron-back" label={t('dates.previousMonth')} onPress={() => onTurn(-1)} />
      <Button
        variant="outline"
        label={t('dates.today')}
        onPress={() => onJump(monthOf(today))}
        style={styles.today}
      />
      <IconButton icon="chevron-forward" label={t('dates.nextMonth')} onPress={() => onTurn(1)} />
      <IconButton icon="menu" size={26} label={t('menu.title')} onPress={onMenu} />
    </Toolbar>
  );
});

const styles = StyleSheet.create({ today: { paddingHorizontal: GAP.medium } });
