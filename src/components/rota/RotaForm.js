import { useMemo } from 'react';
import { firstTurnFrom, nextTurns } from '../../calendar/rota/turns.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { rotaChanges, saveRota } from '../../services/rota/rota.js';
import {
  changesTurns,
  choicesOf,
  draftOfRota,
  newRotaDraft,
} from '../../services/rota/rotaDraft.js';
import { TextField } from '../common/controls/TextField.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { TextRow } from '../common/rows/TextRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { MonthlyCounts } from '../duty/MonthlyCounts.js';
import { useRuleForm } from '../rule/useRuleForm.js';
import { useRuleRemoval } from '../rule/useRuleRemoval.js';
import { ScopeField } from '../schedule/ScopeField.js';
import { ComingTurns } from './ComingTurns.js';
import { LaterLineups } from './LaterLineups.js';
import { NameChoices } from './NameChoices.js';
import { RotaDays } from './RotaDays.js';
import { RotaOptions } from './RotaOptions.js';

const LINES = { fewest: 4, most: 10 };

const linesFor = (names) => Math.min(Math.max(names.length + 1, LINES.fewest), LINES.most);

// The first turns of exactly what Save would store, and what is wrong with the names, if anything.
// `asked` is the turn that the user can name, which one moved here from an earlier date is not.
function usePreview(draft, count) {
  const app = useApp();
  const data = useCalendarData();
  return useMemo(() => {
    const { errors, rule, date } = rotaChanges(app, draft);
    if (errors) return { turns: [], namesError: errors.names };
    return { turns: nextTurns(rule, data, date, count), asked: firstTurnFrom(rule, data, date) };
  }, [app, count, data, draft]);
}

// Edits the rota `rule`, or makes a new one.
export function RotaForm({ rule }) {
  const t = useT();
  const today = useToday();
  const { form, stored, days, outcome, sheet } = useRuleForm(rule, {
    draftOf: (latest, data) => (latest ? draftOfRota(latest, today) : newRotaDraft(data)),
    plan: rotaChanges,
    save: saveRota,
    savedText: t('rota.saved'),
    changesMore: (draft) => changesTurns(choicesOf(draft, today)),
  });
  const remove = useRuleRemoval(rule, form);
  const { draft } = form;
  const choices = choicesOf(draft, today);
  const lines = linesFor(choices.order.names);
  const { turns, asked, namesError } = usePreview(draft, lines);
  const changeRota = (fields) => form.change({ rota: { ...draft.rota, ...fields } });

  return (
    <FormScreen title={rule ? t('rota.edit') : t('rota.new')} form={form} onDelete={remove}>
      <RowGroup>
        <TextRow
          label={t('rule.label')}
          placeholder={t('rota.labelExample')}
          {...form.text('label')}
        />
      </RowGroup>
      <TextField
        multiline
        rows={lines}
        autoCorrect={false}
        autoCapitalize="words"
        label={t('rota.names.label')}
        placeholder={t('rota.names.example')}
        hint={t('rota.names.hint')}
        {...form.text('names')}
      />
      {rule && <LaterLineups rota={draft.rota} onChange={(lineups) => changeRota({ lineups })} />}
      <RotaDays form={form} days={days} outcome={outcome} />
      {!namesError && (
        <NameChoices
          choices={choices}
          turn={asked}
          onNext={(next) => form.change({ next })}
          onOwnName={(ownName) => changeRota({ ownName })}
        />
      )}
      {outcome.isAsked && (
        <ScopeField
          outcome={outcome}
          onChange={(scope) => days.onChange({ ...days.value, ...scope })}
        />
      )}
      {turns.length > 0 && <ComingTurns turns={turns} />}
      <RotaOptions form={form} knowsOwnName={choices.ownName !== ''} onChange={changeRota} />
      {stored && <MonthlyCounts rule={stored} />}
      {sheet}
    </FormScreen>
  );
}
