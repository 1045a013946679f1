import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { GAP, RADIUS, TARGET, TYPE } from '../../theme/tokens.js';
import { Input } from '../common/controls/Input.js';

// One line of text that wraps. It opens with the caret at the end, and Enter submits.
export function WrappingInput({ initialText, invalid, ...props }) {
  const theme = useTheme();
  // A phone's field grows with its text, but a browser's does not.
  const [textHeight, setTextHeight] = useState(TARGET);
  const [selection, setSelection] = useState({
    start: initialText.length,
    end: initialText.length,
  });

  return (
    <View style={[styles.box, theme.edge[invalid ? 'red' : 'accent']]}>
      <Input
        bare
        multiline
        autoFocus
        blurOnSubmit
        enterKeyHint="done"
        invalid={invalid}
        initialText={initialText}
        selection={selection}
        onFocus={() => setSelection(undefined)}
        onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
        style={[styles.input, Platform.OS === 'web' && { height: textHeight }]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginTop: GAP.hair, borderWidth: 1, borderRadius: RADIUS.field },
  input: {
    minHeight: TARGET,
    paddingHorizontal: GAP.medium,
    paddingVertical: (TARGET - TYPE.body.lineHeight) / 2,
    borderRadius: RADIUS.field,
  },
});
