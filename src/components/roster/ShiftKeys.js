import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { daysOnDuty } from '../../calendar/rules/dutyCounts.js';
import { ruleLabel } from '../../calendar/rules/rules.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { FOCUS_RING, MAIN_TARGET, RADIUS, TARGET } from '../../theme/tokens.js';
import { Touchable } from '../common/controls/Touchable.js';
import { FittedText } from '../common/display/FittedText.js';

const MOST_IN_A_ROW = 5;
const SHORT_LABEL = 5;
// Below this, the month leaves its panel too little room even for one row of tall keys.
const TALL_SCREEN = 700;
const KEY_GAP = 6;
const KEY_PADDING = 2;

// A large key for each duty, with its days in `month` if one is given. With `chosenId`, even a
// null one, the keys are a choice.
export function ShiftKeys({ rules, month, chosenId, onPress }) {
  const t = useT();
  const theme = useTheme();
  const data = useCalendarData();
  const inARow = Math.ceil(rules.length / Math.ceil(rules.length / MOST_IN_A_ROW));
  const isTight =
    inARow === MOST_IN_A_ROW || rules.some((rule) => ruleLabel(rule, t).length > SHORT_LABEL);
  const isLow = useWindowDimensions().height < TALL_SCREEN || inARow < rules.length;
  const share = {
    // Just too wide for one more in the row.
    flexBasis: `${100 / (inARow + 1)}%`,
    minHeight: isLow ? TARGET : MAIN_TARGET,
  };

  const [width, setWidth] = useState(Infinity);
  // In a browser, a screen beneath another measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  const room = (width + KEY_GAP) / inARow - KEY_GAP - 2 * KEY_PADDING;

  return (
    <View onLayout={measure} style={styles.keys}>
      {rules.map((rule) => {
        const { id, colour } = rule;
        const isChosen = id === chosenId;
        const text = { numberOfLines: 1, colour: isChosen ? 'onInk' : colour };
        return (
          <Touchable
            key={id}
            {...(chosenId !== undefined && { role: 'radio', 'aria-checked': isChosen })}
            onPress={() => onPress(id)}
            style={[styles.key, share, isChosen ? theme.fill[colour] : theme.tint[colour]]}
          >
            <FittedText room={room} size={isTight ? 'small' : 'body'} weight="bold" {...text}>
              {ruleLabel(rule, t)}
            </FittedText>
            {month !== undefined && (
              <FittedText room={room} size="caption" {...text}>
                {t('dates.days', { count: daysOnDuty(rule, data, month) })}
              </FittedText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  key: {
    ...FOCUS_RING.inside,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: KEY_PADDING,
    borderRadius: RADIUS.field,
  },
});
