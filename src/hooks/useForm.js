import { useRef, useState } from 'react';
import { useDiscardGuard } from './useDiscardGuard.js';
import { useGoBack } from './useGoBack.js';

// Holds a form screen's draft, saves it once, and asks before changes are discarded.
// `save(draft)` gives `{ errors }` or null to stay on the screen, and any other object to leave.
export function useForm(initialDraft, save) {
  const goBack = useGoBack();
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

  return { draft, errors, change, submit, finish };
}
