import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { itemDetail, itemNotify, photosApart } from '../../calendar/items.js';
import { leftAfterLeave } from '../../calendar/leave/leaveLeft.js';
import { overdueItems } from '../../calendar/month/whatNow.js';
import { reminderText } from '../../calendar/reminders/notify.js';
import { hasYearEndGarbage } from '../../calendar/schedule/yearEnd.js';
import { useAppState, useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { clipped, joinDetails } from '../../i18n/sentences.js';
import { backupHintOf } from '../../services/backup/backupHint.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Rows } from '../common/rows/RowGroup.js';
import { ItemRows } from '../day/ItemRows.js';
import { useLeaveData } from '../leave/useLeaveData.js';
import { BackupHint } from './BackupHint.js';
import { PanelPhotos } from './PanelPhotos.js';
import { YearEndHint } from './YearEndHint.js';

const DETAIL_LENGTH = 200;

function useOverdue(isToday) {
  const today = useToday();
  const todos = useData((data) => data.todos);
  return useMemo(() => (isToday ? overdueItems({ todos }, today) : []), [isToday, todos, today]);
}

// What the panel lists for a day. On today, overdue to-dos follow the day's own.
export function PanelRows({ day, saysEmpty }) {
  const t = useT();
  const isToday = day.date === useToday();
  const settings = useData((data) => data.settings);
  const leaveData = useLeaveData();
  const unbackedSince = useAppState((state) => isToday && backupHintOf(state));
  const { photos, others } = photosApart(day.items);
  const items = [...others, ...useOverdue(isToday)];

  function detailOf(item) {
    const detail = clipped(itemDetail(item, t), DETAIL_LENGTH);
    if (item.kind === 'leave') {
      return joinDetails([detail, leftAfterLeave(leaveData, item.date, t)], t);
    }
    const notify = itemNotify(item, settings);
    return detail || (notify ? reminderText(notify, t) : '');
  }

  return (
    <Rows>
      {items.length > 0 && <ItemRows date={day.date} items={items} detailOf={detailOf} />}
      {photos.length > 0 && <PanelPhotos photos={photos} />}
      {saysEmpty && items.length + photos.length === 0 && (
        <AppText size="small" colour="secondary" style={styles.empty}>
          {t('day.empty')}
        </AppText>
      )}
      {!settings.yearEndBreak && hasYearEndGarbage(day) && <YearEndHint />}
      {unbackedSince && <BackupHint since={unbackedSince} />}
    </Rows>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: GAP.small } });
