import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { clearFinishedTodos } from '../../services/todos.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { Section } from '../common/rows/Section.js';

export function FinishedHeading() {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();

  function clear() {
    const { count, undo } = clearFinishedTodos(app);
    if (undo) announce(t('todo.cleared', { count }), { undo });
  }

  return (
    <View style={styles.heading}>
      <Section label={t('todo.finishedHeading')} />
      <Button variant="quiet" label={t('todo.clearFinished')} onPress={clear} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: GAP.hair,
  },
});
