import { useRef, useState } from 'react';
import { isPaid } from '../../calendar/leave/leave.js';
import { useApp, useData, useSetting } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useStoredText } from '../../hooks/useStoredText.js';
import { useT } from '../../hooks/useT.js';
import { clipped } from '../../i18n/sentences.js';
import { leaveOn, setLeave, setLeaveNote, setOtherDayOff } from '../../services/leave/leave.js';
import { TextField } from '../common/controls/TextField.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { OtherDayOffField } from './OtherDayOffField.js';
import { PaidLeaveField } from './PaidLeaveField.js';

// A field lays out all of its text, so a longer note waits for a tap.
const LONG_NOTE = 1000;

// All of one date's time off. Each tap saves, and it opens no dialog, so it fits in a sheet too.
export function LeaveField({ date }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const leave = useData((data) => leaveOn(data, date));
  const offersOthers = useSetting('offersOtherDaysOff');
  const [noteWaits, setNoteWaits] = useState(leave.note.length > LONG_NOTE);
  const showsStart = noteWaits && leave.note !== '';
  const note = useStoredText(leave.note, (typed) => {
    setNoteWaits(false);
    setLeaveNote(app, date, typed);
    return { text: leaveOn(app.store.data(), date).note };
  });

  // Time off that is taken away and chosen again gets its note back. A sheet hides the toast's Undo.
  const lastNote = useRef('');

  function change(service, ...values) {
    note.flush();
    const before = app.store.data().leave.get(date);
    const { undo, lost } = service(app, date, ...values);
    if (before) lastNote.current = before.note;
    else setLeaveNote(app, date, lastNote.current);
    if (lost) announce(t(`leave.field.lost.${lost}`), { undo });
  }

  return (
    <>
      <PaidLeaveField
        date={date}
        leave={leave}
        onChange={(amount, hours) => change(setLeave, amount, hours)}
      />
      {(offersOthers || leave.other) && (
        <OtherDayOffField
          date={date}
          leave={leave}
          onChange={(other) => change(setOtherDayOff, other)}
        />
      )}
      {showsStart && (
        <RowGroup>
          <Row
            title={t('leave.field.note')}
            detail={clipped(leave.note, LONG_NOTE)}
            detailLines={2}
            onPress={() => setNoteWaits(false)}
          />
        </RowGroup>
      )}
      {!showsStart && (isPaid(leave) || leave.other) && (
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
