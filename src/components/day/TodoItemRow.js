import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { itemLink } from '../../calendar/items.js';
import { GAP } from '../../theme/tokens.js';
import { TodoCheckbox } from '../todo/TodoCheckbox.js';
import { TodoText } from '../todo/TodoText.js';

// A to-do among a day's items. It is ticked in place, and its words open it in the list.
export function TodoItemRow({ item }) {
  const router = useRouter();
  return (
    <View style={styles.row}>
      <TodoCheckbox todo={item.record} />
      <View style={styles.words}>
        <TodoText strong todo={item.record} onPress={() => router.navigate(itemLink(item))} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The tick's target is wider than the other rows' icons, and lines up with them.
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', marginLeft: -GAP.hair },
  words: { flex: 1, marginLeft: GAP.small },
});
