import { useRouter } from 'expo-router';
import { useState } from 'react';
import { itemDetail, itemKey, itemLink, itemLook, itemTitle } from '../../calendar/items.js';
import { describeOccurrence } from '../../calendar/schedule/occurrenceOrigin.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useT } from '../../hooks/useT.js';
import { clipped, joinDetails } from '../../i18n/sentences.js';
import { Row } from '../common/rows/Row.js';
import { SomeRows } from '../common/rows/SomeRows.js';
import { DutySheet } from '../duty/DutySheet.js';
import { OccurrenceSheet } from '../schedule/OccurrenceSheet.js';

// An imported note can be pages long, and its editor has all of it.
const DETAIL_LINES = 4;
const DETAIL_LENGTH = 400;

const keyOnDay = (item) => `${item.date} ${itemKey(item)}`;

const DaySheet = (props) =>
  props.item.kind === 'duty' ? <DutySheet {...props} /> : <OccurrenceSheet {...props} />;

// A row opens its item's editor. One that repeats first offers to skip or move this day alone.
// Rows are keyed by position, so they take another day by updating, not by being built anew.
export function PlanRows({ date, items, detailOf }) {
  const t = useT();
  const router = useRouter();
  const data = useCalendarData();
  const [openKey, setOpenKey] = useState(null);
  const opened = openKey && items.find((item) => keyOnDay(item) === openKey);
  if (openKey && !opened?.record.schedule) setOpenKey(null);

  const edit = (item) => router.navigate(itemLink(item));
  const lineOf = (item) =>
    detailOf?.(item) ??
    joinDetails(
      [itemDetail(item, t), item.record.schedule && describeOccurrence(data, item, t)],
      t,
    );

  return (
    <>
      <SomeRows
        topic={date}
        items={items}
        renderRow={(item, place) => (
          <Row
            key={place}
            look={itemLook(item)}
            title={itemTitle(item, t)}
            detail={clipped(lineOf(item), DETAIL_LENGTH)}
            detailLines={DETAIL_LINES}
            onPress={() => (item.record.schedule ? setOpenKey(keyOnDay(item)) : edit(item))}
          />
        )}
      />
      {opened && (
        <DaySheet item={opened} onClose={() => setOpenKey(null)} onEdit={() => edit(opened)} />
      )}
    </>
  );
}
