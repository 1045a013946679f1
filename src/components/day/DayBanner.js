import { StyleSheet, View } from 'react-native';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { addDays, isDate } from '../../utils/dates.js';
import { IconButton } from '../common/controls/IconButton.js';
import { AppText } from '../common/display/AppText.js';
import { Banner } from '../common/display/Banner.js';
import { bannerLines } from './bannerLines.js';

export function DayBanner({ day, onTurn }) {
  const t = useT();
  const today = useToday();
  const data = useCalendarData();
  const settings = useData((all) => all.settings);
  const { eyebrow, headline, almanac, outlook } = bannerLines(day, { data, settings, today, t });
  const turning = (step) => ({
    colour: 'onSummary',
    size: 20,
    disabled: !isDate(addDays(day.date, step)),
    onPress: () => onTurn(step),
  });

  return (
    <Banner testID="banner" style={styles.banner}>
      <IconButton icon="chevron-back" label={t('day.previous')} {...turning(-1)} />
      <View accessible aria-live="polite" style={styles.words}>
        <AppText size="caption" weight="bold" colour="onSummaryAccent" centred>
          {eyebrow}
        </AppText>
        <AppText size="title" weight="bold" colour="onSummary" centred>
          {headline}
        </AppText>
        {almanac !== '' && (
          <AppText size="small" weight="semibold" colour="onSummary" centred>
            {almanac}
          </AppText>
        )}
        {outlook !== '' && (
          <AppText size="caption" colour="onSummary" centred>
            {outlook}
          </AppText>
        )}
      </View>
      <IconButton icon="chevron-forward" label={t('day.next')} {...turning(1)} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0 },
  words: { flex: 1, gap: 2 },
});
