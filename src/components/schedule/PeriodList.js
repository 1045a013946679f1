import { likelyStartAfter } from '../../calendar/schedule/draftScope.js';
import { draftOfPeriod, withComing } from '../../calendar/schedule/scheduleDraft.js';
import { describePeriod, describeSpan } from '../../calendar/schedule/scheduleText.js';
import { runningSteps, timelineOf } from '../../calendar/schedule/timeline.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { notBefore } from '../../utils/dates.js';
import { Button } from '../common/controls/Button.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { ComingPeriodSheet } from './ComingPeriodSheet.js';

const LOOKS = {
  earlier: { icon: 'time-outline', colour: 'grey' },
  now: { icon: 'repeat', colour: 'accent' },
  coming: { icon: 'calendar-outline', colour: 'blue' },
};

function stageOf({ from, last }, today) {
  if (from && from > today) return 'coming';
  return last && last < today ? 'earlier' : 'now';
}

// The periods that Save would store, once there is more than one. A coming one opens to be
// changed or withdrawn, unless it is the one that the form above is editing.
export function PeriodList({ draft, stored, outcome, traits, onChange }) {
  const t = useT();
  const today = useToday();
  const [before, periods] = [stored, outcome.schedule].map(timelineOf).map(runningSteps);
  if (Math.max(before.length, periods.length) < 2) return null;

  const sheetFor = (opened, from) =>
    function sheet(close) {
      return (
        <ComingPeriodSheet
          opened={opened}
          isNew={from === null}
          otherStarts={periods.map((each) => each.from).filter((start) => start !== from)}
          traits={traits}
          ticked={outcome.ticked}
          onDone={(period) => onChange(withComing(draft, from, period))}
          onClose={close}
        />
      );
    };

  function rowOf(period, index) {
    const { from } = period;
    const stage = stageOf(period, today);
    const content = {
      look: LOOKS[stage],
      title: describePeriod(period, t),
      titleColour: stage === 'earlier' ? 'secondary' : 'ink',
      detail: joinDetails([t(`schedule.periods.${stage}`), describeSpan(period, t)], t),
    };
    const startsHere = (each) => each.from === from;
    const opened = draft.added?.find(startsHere) ?? before.map(draftOfPeriod).find(startsHere);
    if (stage !== 'coming' || !opened || from === outcome.since) {
      return <Row key={String(from)} {...content} />;
    }
    if (from !== draft.periods[0].was?.from) {
      return <SheetRow key={String(from)} {...content} sheet={sheetFor(opened, from)} />;
    }
    const withdraw = (
      <Button
        variant="quietDanger"
        label={t('schedule.periods.withdraw')}
        onPress={() => onChange(withComing(draft, from, null))}
      />
    );
    return <Row key={String(from)} {...content} action={index > 0 && withdraw} />;
  }

  const { patterns, onHolidays } = draft.periods[0];
  const from = likelyStartAfter(notBefore(today, periods.at(-1)?.last ?? periods.at(-1)?.from));
  return (
    <Section label={t('schedule.periods.title')}>
      <RowGroup>
        {periods.map(rowOf)}
        <SheetRow
          look={{ icon: 'add' }}
          title={t('schedule.periods.add')}
          titleColour="accent"
          indicator={null}
          sheet={sheetFor(draftOfPeriod({ from, patterns, onHolidays }), null)}
        />
      </RowGroup>
    </Section>
  );
}
