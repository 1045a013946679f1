import { useRouter } from 'expo-router';
import { itemDetail, itemLink, itemLook, itemTitle } from '../../calendar/items.js';
import { describeOccurrence } from '../../calendar/schedule/occurrenceOrigin.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useT } from '../../hooks/useT.js';
import { clipped, joinDetails } from '../../i18n/sentences.js';
import { Row } from '../common/rows/Row.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { DutySheet } from '../duty/DutySheet.js';
import { OccurrenceSheet } from '../schedule/OccurrenceSheet.js';

// An imported note can be pages long, and its editor has all of it.
const DETAIL_LINES = 4;
const DETAIL_LENGTH = 400;

// Opens the item's editor. One that repeats first offers to skip or move this day alone.
// `detail` replaces its own second line.
export function PlanRow({ item, detail }) {
  const t = useT();
  const router = useRouter();
  const data = useCalendarData();
  const { schedule } = item.record;
  const edit = () => router.navigate(itemLink(item));
  const line =
    detail ?? joinDetails([itemDetail(item, t), schedule && describeOccurrence(data, item, t)], t);
  const content = {
    look: itemLook(item),
    title: itemTitle(item, t),
    detail: clipped(line, DETAIL_LENGTH),
    detailLines: DETAIL_LINES,
  };

  if (!schedule) return <Row {...content} onPress={edit} />;
  const DaySheet = item.kind === 'duty' ? DutySheet : OccurrenceSheet;
  return (
    <SheetRow
      {...content}
      sheet={(close) => <DaySheet item={item} onClose={close} onEdit={edit} />}
    />
  );
}
