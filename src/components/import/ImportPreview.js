import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useApp, useAppState } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { groupsOf } from '../../services/import/groups.js';
import {
  commitImport,
  initialChoices,
  LEFT_OUT,
  planImport,
} from '../../services/import/planImport.js';
import { sumOf } from '../../utils/collections.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Notice } from '../common/display/Notice.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Screen } from '../common/screens/Screen.js';
import { Section } from '../common/rows/Section.js';
import { SummaryCard } from '../common/display/SummaryCard.js';
import { ReminderField } from '../reminders/ReminderField.js';
import { YearEndBreakRow } from '../rule/YearEndBreakRow.js';
import { GroupRow } from './GroupRow.js';
import { ImportDone } from './ImportDone.js';
import { grouped } from './importText.js';
import { ProblemList } from './ProblemList.js';

export function ImportPreview({ kind, entries, problems, header, onImported, onStartOver }) {
  const t = useT();
  const app = useApp();
  const state = useAppState(
    useShallow(({ data, today, deviceLanguage }) => ({ data, today, deviceLanguage })),
  );
  const groups = useMemo(() => groupsOf(kind, entries), [kind, entries]);
  const [choices, setChoices] = useState(() => initialChoices(state, groups));
  const [done, setDone] = useState(null);
  const plan = useMemo(
    () => !done && planImport(state, groups, choices),
    [done, state, groups, choices],
  );

  if (done)
    return <ImportDone {...done} onUndone={() => setDone(null)} onStartOver={onStartOver} />;

  const { items, changes } = plan;
  const choose = (field) => (value) => setChoices((current) => ({ ...current, [field]: value }));
  const chooseRole = (index) => (role) =>
    choose('roles')(choices.roles.map((each, place) => (place === index ? role : each)));
  const totals = {
    added: sumOf(items, 'added'),
    updated: sumOf(items, 'updated'),
    unusable: problems.length,
  };
  const isAllKnown = changes.length === 0 && items.some(({ role }) => role !== LEFT_OUT);

  function commit() {
    const result = commitImport(app, groups, choices);
    if (!result) return;
    setDone(result);
    onImported();
  }

  // Below a town's dozen categories they would never be seen, so there they come first.
  const questions = (
    <>
      {items.some((item) => item.takesReminder) && (
        <ReminderField
          label={t('importing.reminder')}
          value={choices.notify}
          onChange={choose('notify')}
        />
      )}
      {choices.roles.includes('garbage') && (
        <RowGroup>
          <YearEndBreakRow value={choices.yearEndBreak} onChange={choose('yearEndBreak')} />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen
      title={t('importing.title')}
      mainAction={{ label: t('importing.action'), disabled: changes.length === 0, onPress: commit }}
    >
      {header}
      {kind === 'garbageTable' && questions}
      <SummaryCard
        figures={Object.entries(totals).map(([name, count]) => ({
          label: t(`importing.totals.${name}`),
          value: grouped(count),
        }))}
      />
      {isAllKnown && <Notice tone="success" message={t('importing.allKnown')} />}
      {items.length > 0 && (
        <Section
          label={t('importing.contents')}
          hint={kind === 'calendar' && t('importing.tapToChange')}
        >
          <RowGroup>
            {items.map((item, index) => (
              <GroupRow key={item.group.key} item={item} onChange={chooseRole(index)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {problems.length > 0 && <ProblemList problems={problems} />}
      {(totals.updated > 0 || choices.changesFrom > state.today) && (
        <Section hint={t('importing.changesFrom.hint')}>
          <RowGroup>
            <DateRow
              title={t('importing.changesFrom.label')}
              value={plan.changesFrom}
              onChange={choose('changesFrom')}
            />
          </RowGroup>
        </Section>
      )}
      {kind !== 'garbageTable' && questions}
    </Screen>
  );
}
