import { useState } from 'react';
import { fiscalYearName } from '../../calendar/leave/fiscalYear.js';
import { hasAllowance } from '../../calendar/leave/leave.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import {
  allowancesAround,
  removeAllowances,
  setAllowance,
} from '../../services/leave/leaveAllowance.js';
import { stepsAfter } from '../../utils/steps.js';
import { Button } from '../common/controls/Button.js';
import { TextField } from '../common/controls/TextField.js';
import { Sheet } from '../common/overlays/Sheet.js';

// Says which years a change would reach.
function reachOfChange(allowances, year, t) {
  if (!hasAllowance(allowances)) return t('leave.allowance.everyYear');
  const from = fiscalYearName(year, t);
  const [next] = stepsAfter(allowances, year);
  return next
    ? t('leave.allowance.untilNext', { from, next: fiscalYearName(next.from, t) })
    : t('leave.allowance.onward', { from });
}

export function AllowanceSheet({ year, days, onClose }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const settings = useData((data) => data.settings);
  const allowances = allowancesAround(year, settings, useToday());
  const [{ text, error }, setEntry] = useState({ text: String(days ?? '') });

  function finish(message, { undo }) {
    onClose();
    if (undo) announce(message, { undo });
  }

  function save() {
    const result = setAllowance(app, year, text);
    if (result.errors) setEntry({ text, error: result.errors.days });
    else finish(t('leave.allowance.saved'), result);
  }

  return (
    <Sheet title={t('leave.allowance.title')} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('leave.allowance.days')}
        hint={reachOfChange(allowances, year, t)}
        error={error}
        inputMode="decimal"
        initialText={text}
        onChangeText={(typed) => setEntry({ text: typed })}
        onSubmitEditing={save}
      />
      <Button large label={t('common.save')} onPress={save} />
      {hasAllowance(allowances) && (
        <Button
          variant="quietDanger"
          label={t('leave.allowance.remove')}
          onPress={() => finish(t('leave.allowance.removed'), removeAllowances(app))}
        />
      )}
    </Sheet>
  );
}
