import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { eraYear } from '../../calendar/almanac/era.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { textEms } from '../../theme/textWidth.js';
import { GAP, TARGET } from '../../theme/tokens.js';
import { firstOfMonth, monthOf } from '../../utils/dates.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { MonthSheet } from '../common/overlays/MonthSheet.js';

const USUAL_CONTROLS_WIDTH = 220;
const NAME_SIZE = { most: 28, least: 20 };
const YEAR_SHARE = 0.56;

// The month's name as large as its room allows, and its short name where that would be too small.
function fitName(month, year, room, t) {
  const [full, short] = ['month', 'monthShort'].map((style) => {
    const name = formatDate(month, style, t);
    const ems = textEms(name) + textEms(`${year} `) * YEAR_SHARE;
    return { name, size: Math.min(NAME_SIZE.most, Math.floor((room - GAP.hair) / ems)) };
  });
  return full.size >= NAME_SIZE.least ? full : short;
}

const sized = (fontSize) => ({ fontSize, lineHeight: Math.round(1.2 * fontSize) });

export const MonthTitle = memo(function MonthTitle({ month, onJump }) {
  const t = useT();
  const showsEra = useSetting('showsEra');
  const [room, setRoom] = useState(useWindowDimensions().width - USUAL_CONTROLS_WIDTH);
  const [jumping, setJumping] = useState(false);
  const title = formatDate(month, 'monthWithYear', t);
  const year = formatDate(month, 'year', t);
  const { name, size } = fitName(month, year, room, t);
  const isYearFirst = title.startsWith(year);
  const isEraUnderYear = showsEra && isYearFirst;

  const yearText = (
    <AppText weight="semibold" colour="accent" style={sized(Math.round(size * YEAR_SHARE))}>
      {isYearFirst ? year : ` ${year}`}
    </AppText>
  );

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
      style={styles.title}
    >
      <View role="heading" aria-live="polite">
        <Touchable
          aria-label={title}
          accessibilityHint={t('dates.goToMonth')}
          onPress={() => setJumping(true)}
          style={[styles.button, showsEra && !isYearFirst && styles.aboveEra]}
        >
          <View
            style={[styles.words, isYearFirst && styles.apart, isEraUnderYear && styles.raised]}
          >
            {isYearFirst && yearText}
            <AppText weight="bold" style={sized(size)}>
              {name}
            </AppText>
            {!isYearFirst && yearText}
          </View>
        </Touchable>
      </View>
      {showsEra && (
        <View style={[styles.era, isEraUnderYear && styles.eraUnderYear]}>
          <AppText size="caption" colour="secondary" allowFontScaling={false}>
            {eraYear(month, t)}
          </AppText>
        </View>
      )}
      {jumping && (
        <MonthSheet
          title={t('dates.goToMonth')}
          value={firstOfMonth(month)}
          onPick={(date) => onJump(monthOf(date))}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1, alignItems: 'flex-start' },
  button: { minHeight: TARGET, justifyContent: 'center' },
  aboveEra: { paddingBottom: 10 },
  words: { flexDirection: 'row', alignItems: 'baseline' },
  apart: { gap: GAP.hair },
  raised: { alignItems: 'flex-start' },
  era: { position: 'absolute', bottom: -2, pointerEvents: 'none' },
  eraUnderYear: { bottom: 3 },
});
