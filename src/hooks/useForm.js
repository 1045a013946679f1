import { useRef, useState } from 'react';
import { useDiscardGuard } from './useDiscardGuard.js';
import { useAnnounce } from './useFeedback.js';
import { useGoBack } from './useGoBack.js';

// Holds a form screen's draft, saves it once, and asks before changes are discarded.
// `save(draft)` gives `{ errors }` or null to stay on the screen, and any other object to leave.
export function useForm(initialDraft, save) {
  const goBack = useGoBack();
  const announce = useAnnounce();
  const [opened] = useState(initialDraft);
  const [draft, setDraft] = useState(opened);
  const [errors, setErrors] = useState({});
  const phase = useRef('editing');

  const isChanged = JSON.stringify(draft) !== JSON.stringify(opened);
  useDiscardGuard(isChanged, () => phase.current === 'finished');

  function change(fields) {
    setDraft((current) => ({ ...current, ...fields }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([field]) => !(field in fields))),
    );
  }

  function finish() {
    phase.current = 'finished';
    goBack();
  }

  // Leaves by another action than saving, such as a deletion. A second tap does nothing.
  function finishWith(act, message) {
    if (phase.current !== 'editing') return;
    announce(message, { undo: act()?.undo });
    finish();
  }

  async function submit() {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    try {
      const result = await save(draft);
      if (result?.errors) setErrors(result.errors);
      else if (result) finish();
    } finally {
      if (phase.current === 'saving') phase.current = 'editing';
    }
  }

  // The props that tie a control, or a text field, to one field of the draft.
  const setterOf = (field) => (value) => change({ [field]: value });
  const control = (field) => ({ value: draft[field], onChange: setterOf(field) });
  const text = (field) => ({
    initialText: draft[field],
    error: errors[field],
    onChangeText: setterOf(field),
  });

  return { draft, errors, change, control, text, submit, finishWith };
}
