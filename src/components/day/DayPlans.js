import { useRouter } from 'expo-router';
import { itemKey } from '../../calendar/agenda.js';
import { itemLook } from '../../calendar/itemLook.js';
import { itemDetail, itemTitle } from '../../calendar/itemText.js';
import { useT } from '../../hooks/useT.js';
import { AddRow } from '../common/AddRow.js';
import { Row } from '../common/Row.js';
import { RowGroup } from '../common/RowGroup.js';
import { Section } from '../common/Section.js';

const WITH_OWN_SECTION = ['leave', 'photo'];

export function DayPlans({ day: { date, items } }) {
  const t = useT();
  const router = useRouter();
  const plans = items.filter(({ kind }) => !WITH_OWN_SECTION.includes(kind));
  return (
    <Section label={t('day.plans')}>
      <RowGroup>
        {plans.map((item) => (
          <Row
            key={itemKey(item)}
            look={itemLook(item)}
            title={itemTitle(item, t)}
            detail={itemDetail(item, t)}
          />
        ))}
        <AddRow
          title={t('day.addEvent')}
          onPress={() => router.navigate(`/event/form?date=${date}`)}
        />
      </RowGroup>
    </Section>
  );
}
