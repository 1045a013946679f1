import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTextScale } from '../../../hooks/useTextScale.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { typeAt, WEIGHTS } from '../../../theme/fonts.js';
import { GAP, RADIUS } from '../../../theme/tokens.js';

const TALL_HEIGHT = 96;

// The field keeps its own text, because a value written back breaks Japanese composition.
// To start over, give it a new `key` or call `clear()` on its ref. `bare` drops the box.
export function Input({
  label,
  initialText = '',
  size = 'body',
  bare,
  invalid,
  style,
  onChangeText,
  ...props
}) {
  const theme = useTheme();
  const scale = useTextScale();
  const type = typeAt(scale)[size];
  const [defaultValue, setDefaultValue] = useState(initialText);
  const typed = useRef(initialText);

  // A phone writes a default that is not empty back into the field when its colour or size changes.
  useLayoutEffect(() => setDefaultValue((text) => text && typed.current), [theme, type]);

  function change(text) {
    typed.current = text;
    onChangeText(text);
  }

  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      defaultValue={defaultValue}
      onChangeText={change}
      allowFontScaling={false}
      placeholderTextColor={theme.colours.secondary}
      cursorColor={theme.colours.accent}
      keyboardAppearance={theme.scheme}
      style={[
        styles.input,
        // On iOS a line height pushes a single line off centre.
        props.multiline ? type : { fontSize: type.fontSize },
        theme.text.ink,
        !bare && [styles.box, theme.fill.card, theme.edge[invalid ? 'red' : 'border']],
        !bare && props.multiline && [styles.tall, { minHeight: TALL_HEIGHT * scale }],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...WEIGHTS.regular, minWidth: 0 },
  box: {
    minHeight: 52,
    paddingHorizontal: GAP.large,
    paddingVertical: GAP.medium,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  tall: { textAlignVertical: 'top' },
});
