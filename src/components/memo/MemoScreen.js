import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { MEMO_INDEXES, memoPage, memoTitle } from '../../calendar/memos.js';
import { useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { COLUMN, GAP } from '../../theme/tokens.js';
import { Segmented } from '../common/controls/Segmented.js';
import { KeyboardAvoidingView, useKeyboardState } from '../common/screens/keyboard';
import { Screen } from '../common/screens/Screen.js';
import { MemoPage } from './MemoPage.js';

export function MemoScreen({ index, match, onTurn }) {
  const t = useT();
  const insets = useSafeAreaInsets();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const titles = useData(
    useShallow((data) => MEMO_INDEXES.map((each) => memoTitle(memoPage(data, each), t))),
  );
  // Enter makes a new line here, and an iPhone's keyboard has no key that hides it.
  const hideKeyboard = {
    icon: 'checkmark',
    label: t('memo.hideKeyboard'),
    colour: 'accent',
    onPress: () => Keyboard.dismiss(),
  };

  return (
    <Screen title={t('memo.title')} headerAction={isTyping && hideKeyboard} scrolls={false}>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        style={[styles.fill, { marginBottom: insets.bottom }]}
      >
        <View style={[styles.fill, styles.column]}>
          <Segmented
            tabs
            label={t('memo.pages')}
            options={titles.map((label, value) => ({ value, label }))}
            value={index}
            onChange={onTurn}
          />
          <MemoPage key={index} index={index} match={match} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN, gap: GAP.medium, padding: GAP.large, paddingTop: GAP.hair },
});
