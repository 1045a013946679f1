import { useRouter } from 'expo-router';
import { memo } from 'react';
import { holidayNames } from '../../calendar/holidays/holidays.js';
import { itemDetail, itemLook, itemTitle } from '../../calendar/items.js';
import { reminderText } from '../../calendar/notify.js';
import { hasYearEndGarbage } from '../../calendar/schedule/yearEnd.js';
import { useDay } from '../../hooks/useAgenda.js';
import { useData, useSetting, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { AppText } from '../common/display/AppText.js';
import { IconButton } from '../common/controls/IconButton.js';
import { Row } from '../common/rows/Row.js';
import { Rows } from '../common/rows/RowGroup.js';
import { Panel } from './Panel.js';
import { YearEndHint } from './YearEndHint.js';

function detailOrReminder(item, t) {
  const { notify } = item.type ?? item.record;
  return itemDetail(item, t) || (notify && reminderText(notify, t));
}

export const DayPanel = memo(function DayPanel({ date, onStamp }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const day = useDay(date);
  const hasRules = useData((data) => data.rules.size > 0);
  const yearEndBreak = useSetting('yearEndBreak');
  const holidays = joinDetails(holidayNames(day, t), t);
  const openDay = () => router.navigate(`/day/${date}`);

  return (
    <Panel
      title={formatDate(date, 'longWithWeekday', t)}
      subtitle={
        <>
          {relativeDay(date, today, t)}
          {holidays && t('common.dot')}
          <AppText size="caption" weight="semibold" colour="red">
            {holidays}
          </AppText>
        </>
      }
      actions={
        <>
          <IconButton
            icon="color-wand-outline"
            label={t('month.stamp.title')}
            fill="page"
            onPress={onStamp}
          />
          <IconButton
            icon="add"
            label={t('month.openDay')}
            colour="onInk"
            fill="ink"
            onPress={openDay}
          />
        </>
      }
    >
      <Rows>
        {day.items.map((item, index) => (
          <Row
            key={index}
            look={itemLook(item)}
            title={itemTitle(item, t)}
            detail={detailOrReminder(item, t)}
            detailLines={3}
            indicator={null}
            onPress={openDay}
          />
        ))}
        {!yearEndBreak && hasYearEndGarbage(day) && <YearEndHint />}
        {!hasRules && (
          <Row
            look={{ icon: 'flame', colour: 'orange' }}
            title={t('month.addGarbage.title')}
            titleColour="accent"
            detail={t('month.addGarbage.detail')}
            onPress={() => router.navigate('/rule/form')}
          />
        )}
      </Rows>
      {hasRules && day.items.length === 0 && (
        <AppText size="small" colour="secondary">
          {t('month.emptyDay')}
        </AppText>
      )}
    </Panel>
  );
});
