import { useRouter } from 'expo-router';
import { itemKey } from '../../calendar/items.js';
import { useT } from '../../hooks/useT.js';
import { AddRow } from '../common/rows/AddRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { PlanRow } from './PlanRow.js';

const WITH_OWN_SECTION = ['leave', 'photo'];

export function DayPlans({ day: { date, items } }) {
  const t = useT();
  const router = useRouter();
  const plans = items.filter(({ kind }) => !WITH_OWN_SECTION.includes(kind));
  return (
    <Section label={t('day.plans')}>
      <RowGroup>
        {plans.map((item) => (
          <PlanRow key={itemKey(item)} item={item} />
        ))}
        <AddRow
          title={t('day.addEvent')}
          onPress={() => router.navigate(`/event/form?date=${date}`)}
        />
      </RowGroup>
    </Section>
  );
}
