import { useCallback, useState } from 'react';
import { AskContext } from '../../../hooks/useFeedback.js';
import { Dialog } from './Dialog.js';

export function DialogHost({ children }) {
  const [asked, setAsked] = useState(null);
  const ask = useCallback(
    (question) => new Promise((resolve) => setAsked({ question, resolve })),
    [],
  );

  function answer(value) {
    setAsked(null);
    asked.resolve(value);
  }

  return (
    <AskContext value={ask}>
      {children}
      {asked && <Dialog {...asked.question} onAnswer={answer} />}
    </AskContext>
  );
}
