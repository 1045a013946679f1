import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { AddRow } from '../common/rows/AddRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { QuickAdd } from '../quickAdd/QuickAdd.js';
import { ItemRows } from './ItemRows.js';

const WITH_OWN_SECTION = ['leave', 'photo'];

export function DayPlans({ day: { date, items } }) {
  const t = useT();
  const [adding, setAdding] = useState(false);
  const plans = items.filter(({ kind }) => !WITH_OWN_SECTION.includes(kind));
  return (
    <Section label={t('day.plans')}>
      <RowGroup>
        {plans.length > 0 && <ItemRows date={date} items={plans} />}
        <AddRow title={t('day.addEvent')} onPress={() => setAdding(true)} />
      </RowGroup>
      {adding && <QuickAdd date={date} onClose={() => setAdding(false)} />}
    </Section>
  );
}
