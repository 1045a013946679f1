import { useLayoutEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useTextScale } from '../../../hooks/useTextScale.js';
import { useTheme } from '../../../hooks/useTheme.js';
import { typeAt } from '../../../theme/fonts.js';
import { RADIUS, TARGET } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';

const IS_WEB = Platform.OS === 'web';
const ROWS_AROUND = 2;
const LARGEST_SCALE = 1.3;
const STEPS = {
  ArrowUp: -1,
  ArrowDown: 1,
  PageUp: -10,
  PageDown: 10,
  Home: -Infinity,
  End: Infinity,
  decrement: -1,
  increment: 1,
};

// One column of `{ value, label }`. It takes a drag, a tap, the mouse wheel and arrow keys.
export function Wheel({ label, options, value, onChange }) {
  const theme = useTheme();
  const { lineHeight } = typeAt(Math.min(LARGEST_SCALE, useTextScale())).body;
  const rowStyle = [styles.option, { paddingTop: (TARGET - lineHeight) / 2 }];
  const scroller = useRef(null);
  const scrolledTo = useRef(null);
  const index = options.findIndex((option) => option.value === value);
  const within = (wanted) => Math.max(0, Math.min(options.length - 1, wanted));
  const centre = () => scroller.current?.scrollTo({ y: index * TARGET, animated: false });

  // Any later, and the next scroll event of a fling would be undone.
  useLayoutEffect(() => {
    if (scrolledTo.current !== index) centre();
  });

  function followScroll({ nativeEvent }) {
    scrolledTo.current = within(Math.round(nativeEvent.contentOffset.y / TARGET));
    if (scrolledTo.current !== index) onChange(options[scrolledTo.current].value);
  }

  function step(event) {
    const distance = STEPS[event.key ?? event.nativeEvent.actionName];
    if (!distance) return;
    event.preventDefault();
    onChange(options[within(index + distance)].value);
  }

  const browserSlider = {
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-orientation': 'vertical',
    'aria-valuemin': 0,
    'aria-valuemax': options.length - 1,
    'aria-valuenow': index,
    'aria-valuetext': options[index].label,
    onKeyDown: step,
  };
  // Android gives a ScrollView no actions, and VoiceOver adjusts only what is 'adjustable'.
  const phoneSlider = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: options[index].label },
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: step,
  };

  return (
    <View {...(!IS_WEB && phoneSlider)} style={styles.wheel}>
      <View style={[styles.band, theme.tint.accent]} />
      <ScrollView
        ref={scroller}
        {...(IS_WEB ? browserSlider : { importantForAccessibility: 'no-hide-descendants' })}
        onScroll={followScroll}
        onContentSizeChange={centre}
        scrollEventThrottle={16}
        // Android cuts an interval to whole pixels, and the error adds up row by row.
        snapToOffsets={options.map((_, row) => row * TARGET)}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {options.map((option) => (
          <AppText
            key={option.value}
            suppressHighlighting
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_SCALE}
            weight={option.value === value ? 'bold' : 'regular'}
            colour={option.value === value ? 'ink' : 'secondary'}
            onPress={() => onChange(option.value)}
            style={rowStyle}
          >
            {option.label}
          </AppText>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, maxWidth: 120, height: TARGET * (2 * ROWS_AROUND + 1) },
  band: {
    position: 'absolute',
    top: TARGET * ROWS_AROUND,
    width: '100%',
    height: TARGET,
    borderRadius: RADIUS.field,
  },
  // A browser ignores snapToOffsets.
  scroller: {
    borderRadius: RADIUS.field,
    ...(IS_WEB && { scrollSnapType: 'y mandatory' }),
  },
  options: { paddingVertical: TARGET * ROWS_AROUND },
  option: {
    height: TARGET,
    textAlign: 'center',
    userSelect: 'none',
    ...(IS_WEB && { scrollSnapAlign: 'center' }),
  },
});
