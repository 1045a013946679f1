import { dayOffKind } from '../../calendar/leave/leave.js';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useStoredText } from '../../hooks/useStoredText.js';
import { useT } from '../../hooks/useT.js';
import { setLeave, setLeaveHalf, setLeaveNote } from '../../services/leave/leave.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Notice } from '../common/display/Notice.js';
import { Section } from '../common/rows/Section.js';
import { Segmented } from '../common/controls/Segmented.js';
import { TextField } from '../common/controls/TextField.js';

const HALVES = ['morning', 'afternoon'];

export function LeaveField({ date }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const leave = useData((data) => data.leave.get(date));
  const dayOff = useData((data) => dayOffKind(data, date));
  const storedNote = () => app.store.data().leave.get(date)?.note ?? '';
  const note = useStoredText(leave?.note ?? '', (typed) => {
    setLeaveNote(app, date, typed);
    return { text: storedNote() };
  });

  function chooseAmount(amount) {
    note.flush();
    const losesNote = amount === 0 && storedNote() !== '';
    const { undo } = setLeave(app, date, amount);
    if (losesNote) announce(t('leave.field.removed'), { undo });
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
          key={note.version}
          label={t('leave.field.note')}
          placeholder={t('leave.field.noteExample')}
          enterKeyHint="done"
          {...note.field}
        />
      )}
    </>
  );
}
