import { useState } from 'react';
import { dayOffKind } from '../../calendar/leave.js';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAutosave } from '../../hooks/useAutosave.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { setLeave, setLeaveHalf, setLeaveNote } from '../../services/leave.js';
import { ChipGroup } from '../common/ChipGroup.js';
import { Notice } from '../common/Notice.js';
import { Section } from '../common/Section.js';
import { Segmented } from '../common/Segmented.js';
import { TextField } from '../common/TextField.js';

const HALVES = ['morning', 'afternoon'];

export function LeaveField({ date }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const leave = useData((data) => data.leave.get(date));
  const dayOff = useData((data) => dayOffKind(data, date));
  const autosave = useAutosave((note) => setLeaveNote(app, date, note));
  // The field keeps its own text, so it starts over when Undo brings a note back.
  const [undoCount, setUndoCount] = useState(0);

  function chooseAmount(amount) {
    const hasNote = autosave.isPending() || Boolean(leave?.note);
    autosave.flush();
    const { undo } = setLeave(app, date, amount);
    if (amount > 0 || !hasNote) return;
    announce(t('leave.field.removed'), {
      undo() {
        undo();
        setUndoCount((count) => count + 1);
      },
    });
  }

  return (
    <>
      <Section label={t('items.leave')}>
        <Segmented
          label={t('items.leave')}
          options={[
            { value: 0, label: t('leave.field.none') },
            { value: 0.5, label: t('items.leaveLength.half') },
            { value: 1, label: t('items.leaveLength.full') },
          ]}
          value={leave?.amount ?? 0}
          onChange={chooseAmount}
        />
        {leave?.amount === 0.5 && (
          <ChipGroup
            label={t('leave.field.whichHalf')}
            options={HALVES.map((half) => ({
              value: half,
              label: t(`leave.field.halves.${half}`),
            }))}
            value={leave.half}
            onChange={(half) => setLeaveHalf(app, date, half === leave.half ? null : half)}
          />
        )}
        {leave && dayOff && <Notice tone="warning" message={t(`leave.field.dayOff.${dayOff}`)} />}
      </Section>
      {leave && (
        <TextField
          key={`${date}/${undoCount}`}
          label={t('leave.field.note')}
          placeholder={t('leave.field.noteExample')}
          initialText={leave.note}
          enterKeyHint="done"
          onChangeText={autosave.change}
          onBlur={autosave.flush}
        />
      )}
    </>
  );
}
