import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, TARGET } from '../../../theme/tokens.js';
import { AppText } from '../display/AppText.js';
import { Icon } from '../display/Icon.js';
import { IconButton } from './IconButton.js';
import { Touchable } from './Touchable.js';

// Arrows on either side of a `title`, which opens `sheet(close)` for longer jumps.
export function Stepper({
  title,
  detail,
  previousLabel,
  nextLabel,
  isFirst,
  isLast,
  onStep,
  sheet,
}) {
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <Touchable aria-live="polite" onPress={() => setChoosing(true)} style={styles.name}>
        <View style={styles.titleLine}>
          <AppText weight="bold" centred maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={14} colour="secondary" />
        </View>
        {Boolean(detail) && (
          <AppText size="caption" colour="secondary" centred>
            {detail}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
      {choosing && sheet(() => setChoosing(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Sits close to the card that it heads.
  stepper: { flexDirection: 'row', alignItems: 'center', marginBottom: -GAP.small },
  name: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.hair,
  },
  title: { flexShrink: 1 },
});
