import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme.js';
import { GAP, RADIUS, TARGET } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { Touchable } from './Touchable.js';

// Tabs keep to one line, so their text grows only as far as the screen is wider than this.
const TABS_WIDTH = 275;

// `options` are `{ value, label }`. With `tabs` it switches pages instead of setting a value.
// `even` segments share the width equally, whatever their labels need.
export function Segmented({ label, options, value, onChange, tabs, even = tabs }) {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const maxTextScale = tabs ? Math.max(1, width / TABS_WIDTH) : undefined;
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, theme.fill.track]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const state = tabs
          ? { role: 'tab', 'aria-selected': chosen }
          : { role: 'radio', 'aria-checked': chosen };
        return (
          <Touchable
            key={option.value}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.segment, even && styles.evenSegment]}
          >
            <View style={[styles.pill, even && styles.evenPill, chosen && theme.fill.accent]}>
              <AppText
                size="small"
                weight="semibold"
                colour={chosen ? 'onInk' : 'ink'}
                numberOfLines={tabs ? 1 : undefined}
                maxFontSizeMultiplier={maxTextScale}
                centred
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: TARGET, padding: 3 },
  evenPill: { paddingHorizontal: GAP.small },
  evenSegment: { flexBasis: 0 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: GAP.hair,
    borderRadius: RADIUS.pill,
  },
});
