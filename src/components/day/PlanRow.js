import { useRouter } from 'expo-router';
import { itemDetail, itemLink, itemLook, itemTitle } from '../../calendar/items.js';
import { isDateList } from '../../calendar/schedule/patterns.js';
import { periodOn } from '../../calendar/schedule/recurrence.js';
import { describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { Row } from '../common/rows/Row.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { OccurrenceSheet } from '../schedule/OccurrenceSheet.js';

// An imported note can be pages long, and its editor has all of it.
const DETAIL_LINES = 4;

// How many dates a list has says nothing about this one.
const repeatText = (schedule, date, t) =>
  !periodOn(schedule, date).patterns.every(isDateList) && describeSchedule(schedule, t, date);

// Opens the item's editor. One that repeats first offers to skip or move this day alone.
export function PlanRow({ item }) {
  const t = useT();
  const router = useRouter();
  const { schedule } = item.record;
  const edit = () => router.navigate(itemLink(item));
  const sentence = schedule && repeatText(schedule, item.movedFrom ?? item.date, t);
  const content = {
    look: itemLook(item),
    title: itemTitle(item, t),
    detail: joinDetails([itemDetail(item, t), sentence], t),
    detailLines: DETAIL_LINES,
  };

  if (!schedule) return <Row {...content} onPress={edit} />;
  return (
    <SheetRow
      {...content}
      sheet={(close) => <OccurrenceSheet item={item} onClose={close} onEdit={edit} />}
    />
  );
}
