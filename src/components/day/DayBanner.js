import { StyleSheet, View } from 'react-native';
import { holidayNames } from '../../calendar/holidays/holidays.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { GAP, TYPE } from '../../theme/tokens.js';
import { dayOf, yearOf } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { Banner } from '../common/display/Banner.js';

export function DayBanner({ day, today }) {
  const t = useT();
  const { date } = day;
  const holidays = joinDetails(holidayNames(day, t), t);
  const otherYear = yearOf(date) !== yearOf(today) && formatDate(date, 'monthWithYear', t);
  const when = date === today ? t('dates.today') : otherYear;

  return (
    <Banner accessible style={styles.banner}>
      <AppText weight="bold" colour="onSummary" allowFontScaling={false} style={styles.numeral}>
        {dayOf(date)}
      </AppText>
      <View style={styles.words}>
        {when && (
          <AppText size="caption" weight="semibold" colour="onSummary">
            {when}
          </AppText>
        )}
        <AppText
          size="title"
          weight="bold"
          colour="onSummary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDate(date, 'weekday', t)}
        </AppText>
        {holidays !== '' && (
          <AppText size="small" weight="semibold" colour="onSummaryAccent">
            {holidays}
          </AppText>
        )}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.large,
  },
  numeral: { fontSize: 2 * TYPE.display.fontSize, lineHeight: 2 * TYPE.display.lineHeight },
  // The gradient's far corner is too bright for a holiday's name.
  words: { flex: 1, marginRight: GAP.medium },
});
