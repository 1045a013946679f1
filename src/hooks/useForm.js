import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useAsk } from './useFeedback.js';
import { useGoBack } from './useGoBack.js';
import { useT } from './useT.js';

// Holds a form screen's draft, saves it once, and asks before changes are discarded.
// `save(draft)` gives `{ errors }` or null to stay on the screen, and any other object to leave.
export function useForm(initialDraft, save) {
  const t = useT();
  const ask = useAsk();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const [opened] = useState(initialDraft);
  const [draft, setDraft] = useState(opened);
  const [errors, setErrors] = useState({});
  const phase = useRef('editing');

  const confirmDiscard = () =>
    ask({
      icon: 'create-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      cancelLabel: t('common.discard.cancel'),
      actions: [{ label: t('common.discard.action'), danger: true }],
    });

  usePreventRemove(JSON.stringify(draft) !== JSON.stringify(opened), async ({ data }) => {
    if (phase.current === 'finished' || (await confirmDiscard())) navigation.dispatch(data.action);
  });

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
