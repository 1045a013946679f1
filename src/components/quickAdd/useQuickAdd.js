import { useRouter } from 'expo-router';
import { useReducer, useRef, useState } from 'react';
import { withRecentTitle } from '../../calendar/events/recentEvents.js';
import { useApp } from '../../hooks/useApp.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { newEventDraft } from '../../services/events/eventDrafts.js';
import { saveEvent } from '../../services/events/events.js';
import { askOnceSaved } from '../../services/reminders/reminders.js';
import { addTodo } from '../../services/todos.js';

const SAVE = {
  event: saveEvent,
  todo(app, { title, date, todoRepeat }) {
    const { errors, undo } = addTodo(app, title, { due: date, repeat: todoRepeat });
    return errors ? { errors: { title: errors.text } } : { undo };
  },
};

// One draft serves every tab, so the title and the date outlive a change of mind.
export function useQuickAdd(date, onClose) {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const announce = useAnnounce();
  const { setErrors, ...form } = useDraft(() => newEventDraft(app.store.data(), date));
  const [tab, setTab] = useState('event');
  // The title field's key. It starts over when a recent title is put into it.
  const [titleVersion, restartTitle] = useReducer((count) => count + 1, 0);
  const pickedTitle = useRef('');
  const isFinished = useRef(false);
  const { draft } = form;

  function showTab(chosen) {
    setTab(chosen);
    setErrors({});
  }

  function pickRecent({ title, typeId, colour, notify }) {
    const typed = draft.title.replace(pickedTitle.current, '');
    pickedTitle.current = title;
    form.change({
      title: withRecentTitle(typed, title),
      typeId,
      colour,
      ...(notify && { notify }),
    });
    restartTitle();
  }

  function announceAdded(undo) {
    const day = formatDate(draft.date, 'shortWithWeekday', t);
    announce(t(`event.quickAdd.added.${tab}`, { date: day }), { undo });
  }

  function submit() {
    if (isFinished.current) return;
    const { errors, undo } = SAVE[tab](app, draft);
    if (errors) return setErrors(errors);
    isFinished.current = true;
    announceAdded(undo);
    if (tab === 'event') askOnceSaved(app, draft.notify);
    onClose();
  }

  function openFullForm() {
    const { todoRepeat, ...begunEvent } = draft;
    app.store.setState({ begunEvent });
    onClose();
    router.navigate(`/event/form?date=${date}`);
  }

  return { ...form, tab, titleVersion, showTab, pickRecent, announceAdded, submit, openFullForm };
}
