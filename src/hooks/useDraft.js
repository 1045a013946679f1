import { useState } from 'react';

// The fields being filled in, and the error of each, which goes when its field changes.
export function useDraft(initial) {
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState({});

  function change(fields) {
    setDraft((current) => ({ ...current, ...fields }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([field]) => !(field in fields))),
    );
  }

  // The props that tie a control, or a text field, to one field of the draft.
  const setterOf = (field) => (value) => change({ [field]: value });
  const control = (field) => ({ value: draft[field], onChange: setterOf(field) });
  const text = (field) => ({
    initialText: draft[field],
    error: errors[field],
    onChangeText: setterOf(field),
  });

  return { draft, errors, setErrors, change, control, text };
}
