import { Text } from 'react-native';
import { rokuyoOn } from '../../calendar/almanac/rokuyo.js';
import { holidayNames } from '../../calendar/holidays/holidayText.js';
import { itemTitle } from '../../calendar/items.js';
import { useSetting, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { relativeDay } from '../../i18n/formatDate.js';
import { joinDetails, listSome } from '../../i18n/sentences.js';
import { WEIGHTS } from '../../theme/fonts.js';

const MOST_NAMED = 3;

// The line under the panel's heading. A folded panel has no rows, so it names the day's items here.
export function DaySubtitle({ day, isFolded }) {
  const t = useT();
  const theme = useTheme();
  const today = useToday();
  const rokuyo = useSetting('showsRokuyo') && rokuyoOn(day.date);
  if (isFolded && day.items.length > 0) {
    return listSome(day.items, MOST_NAMED, (item) => itemTitle(item, t), t);
  }

  const names = joinDetails(holidayNames(day, t), t);
  return (
    <>
      {joinDetails([relativeDay(day.date, today, t), rokuyo], t)}
      {names && t('common.dot')}
      <Text style={[WEIGHTS.semibold, (day.national || day.company) && theme.text.red]}>
        {names}
      </Text>
    </>
  );
}
