import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { LIMITS_IN_WORDS } from '../../services/import/sources.js';
import { Notice } from '../common/display/Notice.js';
import { SummaryCard } from '../common/display/SummaryCard.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { Screen } from '../common/screens/Screen.js';
import { ReminderRow } from '../reminders/ReminderRow.js';
import { YearEndBreakRow } from '../rule/YearEndBreakRow.js';
import { ChangeList } from './ChangeList.js';
import { EditionChoice } from './EditionChoice.js';
import { GroupList } from './GroupList.js';
import { grouped, isIncluded, quoted } from './importText.js';
import { PagedRows } from './PagedRows.js';
import { SourceRows } from './SourceRows.js';

function Preferences({ flow: { choices, plan, prefer } }) {
  const t = useT();
  const { notify, yearEndBreak } = choices;
  const ringing = Object.keys(notify).filter((each) =>
    plan.items.some(({ role, added }) => role === each && added > 0),
  );
  // The break stops only what repeats. A town's list of dates has it already.
  const hasBreak = plan.items.some(
    ({ role, group }) => role === 'garbage' && group.entries.some(({ schedule }) => schedule),
  );
  if (ringing.length === 0 && !(hasBreak && plan.hasEffect)) return null;
  return (
    <RowGroup>
      {ringing.map((role) => (
        <ReminderRow
          key={role}
          title={t(`importing.reminders.${role}`)}
          value={notify[role]}
          onChange={(value) => prefer({ notify: { ...notify, [role]: value } })}
        />
      ))}
      {hasBreak && (
        <YearEndBreakRow
          value={yearEndBreak}
          onChange={(value) => prefer({ yearEndBreak: value })}
        />
      )}
    </RowGroup>
  );
}

export function ImportPreview({ flow }) {
  const t = useT();
  const today = useToday();
  const { preview, plan, errors } = flow;
  const { problems } = preview;
  const totals = { ...plan.totals, ...(problems.length > 0 && { unusable: problems.length }) };
  const isAllKnown =
    !plan.hasEffect &&
    !plan.hasDoubts &&
    (plan.items.some(isIncluded) || plan.items.length + problems.length === 0);

  const problemRow = ({ line, title, text, reason }, index) => (
    <Row
      key={index}
      look={{ icon: 'warning', colour: 'orange' }}
      title={quoted(joinDetails([title, text], t)) || t('importing.untitled')}
      detail={`${t('importing.problems.line', { line })}\n${t(`importing.reasons.${reason}`, LIMITS_IN_WORDS)}`}
    />
  );

  return (
    <Screen
      title={t('importing.title')}
      mainAction={{ label: t('importing.action'), disabled: !plan.hasEffect, onPress: flow.commit }}
    >
      {errors && <Notice tone="error" message={t(errors.general.key)} />}
      <SourceRows flow={flow} />
      <SummaryCard
        figures={Object.entries(totals).map(([name, count]) => ({
          label: t(`importing.totals.${name}`),
          value: grouped(count),
        }))}
      />
      {isAllKnown && <Notice tone="success" message={t('importing.allKnown')} />}
      <EditionChoice flow={flow} />
      {plan.hasDoubts && (
        <RowGroup>
          <SwitchRow
            title={t('importing.edition.follow')}
            detail={t('importing.edition.doubts')}
            value={flow.choices.followsFile}
            onChange={(followsFile) => flow.choose({ followsFile })}
          />
        </RowGroup>
      )}
      <ChangeList listed={plan.listed} today={today} />
      <Preferences flow={flow} />
      <GroupList flow={flow} />
      <PagedRows label={t('importing.problems.label')} items={problems} rowOf={problemRow} />
    </Screen>
  );
}
