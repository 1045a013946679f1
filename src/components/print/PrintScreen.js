import { useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { useLoaded } from '../../hooks/useLoaded.js';
import { useT } from '../../hooks/useT.js';
import { loadPageLayout, printPages } from '../../services/printing.js';
import { addMonths, LAST_DATE, monthOf } from '../../utils/dates.js';
import { FieldError } from '../common/controls/FieldError.js';
import { NotLoaded } from '../common/display/NotLoaded.js';
import { Screen } from '../common/screens/Screen.js';
import { PrintChoices } from './PrintChoices.js';
import { usePages } from './usePages.js';

function withinCalendar(choices) {
  const latest = addMonths(monthOf(LAST_DATE), 1 - choices.count);
  return choices.first > latest ? { ...choices, first: latest } : choices;
}

export function PrintScreen({ month }) {
  const t = useT();
  const app = useApp();
  const { loaded: layout, failed, retry } = useLoaded(loadPageLayout);
  const [choices, setChoices] = useState({ first: month, count: 1, topics: [], withNotes: false });
  const [error, setError] = useState();
  const laidOut = usePages(layout, choices);

  async function print() {
    setError(undefined);
    const { errors } = await printPages(app, laidOut.pages);
    setError(errors?.general);
  }

  return (
    <Screen
      title={t('print.title')}
      mainAction={{ icon: 'print', label: t('print.action'), disabled: !laidOut, onPress: print }}
    >
      {failed && <NotLoaded title={t('print.notLoaded')} onRetry={retry} />}
      {laidOut && (
        <PrintChoices
          {...laidOut}
          choices={choices}
          onChange={(changed) => setChoices(withinCalendar({ ...choices, ...changed }))}
        />
      )}
      {error && <FieldError error={error} />}
    </Screen>
  );
}
