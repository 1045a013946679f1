import { createContext, use } from 'react';

export const AskContext = createContext(null);
export const AnnounceContext = createContext(null);

// ask({ title, message, icon, cancelLabel, actions: [{ label, value, danger }] }) opens a dialog.
// It resolves to the chosen action's value (true when it has none), or to null on cancel.
export const useAsk = () => use(AskContext);

// confirm({ title, message, action }) asks before something is lost. `action` names the red button.
export function useConfirm() {
  const ask = useAsk();
  return ({ action, ...question }) =>
    ask({ icon: 'trash-outline', ...question, actions: [{ label: action, danger: true }] });
}

// announce(message, { undo }) shows a toast. A null message takes away those on show.
export const useAnnounce = () => use(AnnounceContext);
