import { useRef, useState } from 'react';
import { askOnceSaved } from '../services/reminders/reminders.js';
import { isSame, withEdits } from '../utils/merging.js';
import { useApp } from './useApp.js';
import { useDiscardGuard } from './useDiscardGuard.js';
import { useDraft } from './useDraft.js';
import { useAnnounce } from './useFeedback.js';
import { useGoBack } from './useGoBack.js';

// Holds a form screen's draft, saves it once, and asks before changes are discarded.
//   read     (data) gives what is being edited, or nothing for a new record
//   draftOf  (stored, data) gives the draft to start from
//   begun    Fields that the user had filled in before the form opened
//   save     (draft, opened) gives `{ errors }` or `{ cancelled }` to stay on the screen
export function useForm({ read = () => undefined, draftOf, begun, save }) {
  const app = useApp();
  const { store } = app;
  const goBack = useGoBack();
  const announce = useAnnounce();
  const [original] = useState(() => read(store.data()));
  const [opened] = useState(() => draftOf(original, store.data()));
  const { setErrors, ...fields } = useDraft({ ...opened, ...begun });
  const { draft } = fields;
  const phase = useRef('editing');

  useDiscardGuard(!isSame(draft, opened), () => phase.current === 'finished');

  function finish() {
    phase.current = 'finished';
    goBack();
  }

  // Leaves by another action than saving, such as a deletion. A second tap does nothing.
  function finishWith(act, message) {
    if (phase.current !== 'editing') return;
    announce(message, { undo: act().undo });
    finish();
  }

  // Another tab may have changed the record since, and only the user's own changes go on top.
  function draftToSave() {
    const latest = read(store.data());
    if (!latest || latest === original) return draft;
    return withEdits(draftOf(latest, store.data()), opened, draft);
  }

  async function submit() {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    try {
      const result = await save(draftToSave(), opened);
      if (result.errors) setErrors(result.errors);
      else if (!result.cancelled) {
        finish();
        askOnceSaved(app, draft.notify);
      }
    } finally {
      if (phase.current === 'saving') phase.current = 'editing';
    }
  }

  return { ...fields, opened, submit, finishWith };
}
