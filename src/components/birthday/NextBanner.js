import { StyleSheet } from 'react-native';
import { yearsText } from '../../calendar/birthdays/birthdayText.js';
import { useT } from '../../hooks/useT.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { joinDetails, listSome } from '../../i18n/sentences.js';
import { textEms } from '../../theme/textWidth.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Banner } from '../common/display/Banner.js';

const NAMES_SHOWN = 3;
// What one line of the largest type holds on a phone.
const DISPLAY_EMS = 8;

// Names everyone whose day comes first. `upcoming` is soonest first.
export function NextBanner({ upcoming, today }) {
  const t = useT();
  const [first] = upcoming;
  const sharing = upcoming.filter(({ date }) => date === first.date);
  const occasions = new Set(
    sharing.map(({ record }) => t(`birthday.occasions.${record.occasion}`)),
  );
  const names = listSome(sharing, NAMES_SHOWN, ({ record }) => record.name, t);
  const when = formatDate(first.date, 'shortWithWeekday', t);

  return (
    <Banner accessible testID="next-birthday" style={styles.banner}>
      <AppText size="small" weight="bold" colour="onSummaryAccent">
        {joinDetails([relativeDay(first.date, today, t), ...occasions], t)}
      </AppText>
      <AppText
        phrased
        size={textEms(names) > DISPLAY_EMS ? 'title' : 'display'}
        weight="bold"
        colour="onSummary"
        numberOfLines={3}
        maxFontSizeMultiplier={1.25}
      >
        {names}
      </AppText>
      <AppText size="small" colour="onSummary">
        {joinDetails([when, sharing.length === 1 && yearsText(first, t)], t)}
      </AppText>
    </Banner>
  );
}

const styles = StyleSheet.create({ banner: { gap: GAP.hair } });
