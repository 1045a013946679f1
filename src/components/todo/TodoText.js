import { StyleSheet } from 'react-native';
import { todoDateLine } from '../../calendar/todos/todos.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';

// A `strong` one stands among other rows, whose titles all have that weight.
export function TodoText({ todo, strong = todo.important, onPress }) {
  const dateLine = todoDateLine(todo, useToday(), useT());
  return (
    <Touchable onPress={onPress} style={styles.words}>
      <AppText
        weight={strong && !todo.done ? 'semibold' : 'regular'}
        colour={todo.done ? 'secondary' : 'ink'}
        style={todo.done && styles.struck}
      >
        {todo.text}
      </AppText>
      {dateLine && (
        <AppText size="caption" colour={dateLine.colour}>
          {dateLine.text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: TARGET, justifyContent: 'center', paddingVertical: GAP.hair },
  struck: { textDecorationLine: 'line-through' },
});
