import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { useJob } from '../../hooks/useJob.js';
import { commitImport } from '../../services/import/imports.js';
import { planImport, previewImport } from '../../services/import/preview.js';
import { readChosenFile, readPastedText } from '../../services/import/sources.js';

const LEAST_FRACTION = 0.01;

const isAnswered = ({ key, options }, answers) =>
  options ? options.some(({ value }) => value === answers[key]) : key in answers;

export const lacksAnswers = ({ questions, answers }) =>
  !questions.every((question) => isAnswered(question, answers));

// The way from a file to the calendar. Each step adds to `state`: the `source`, its `area`, the
// `preview` with its `choices` and `plan`, and what is `done`. `errors` are those of the last step.
export function useImportFlow() {
  const app = useApp();
  const job = useJob();
  const expected = useLocalSearchParams().of === 'holidays' ? 'holiday' : undefined;
  const [state, setState] = useState({});
  const { source, area, preview, choices } = state;

  // A job shows its progress only once it has had to pause.
  const run = (name, work) =>
    job.run(name, ({ signal, onProgress }) =>
      work({
        signal,
        onProgress: (fraction) => onProgress(Math.min(1, Math.max(LEAST_FRACTION, fraction))),
      }),
    );

  async function step(name, work) {
    const { cancelled, errors, ...result } = await run(name, work);
    if (!cancelled) setState((before) => ({ ...before, ...result, errors }));
  }

  async function previewed(read, chosen, watcher) {
    const result = await previewImport(app, { ...read, expected }, chosen, watcher);
    if (!result.preview) return result;
    return { ...result, source: read, area: chosen.area, isAsking: lacksAnswers(result.preview) };
  }

  const open = (read) =>
    step('reading', async (watcher) => {
      const result = await read(watcher);
      if (!result.source || result.source.areas.length > 1)
        return { name: undefined, refusal: undefined, ...result };
      const { name, areas } = result.source;
      return {
        name,
        ...(await previewed(result.source, { area: areas[0] }, watcher)),
      };
    });

  return {
    ...state,
    running: job.running,
    run,
    openFile: () => open((watcher) => readChosenFile(app, watcher)),
    openText: (text) => open((watcher) => readPastedText(app, text, watcher)),
    chooseArea: (chosen) =>
      step('reading', (watcher) => previewed(source, { area: chosen }, watcher)),
    answer: (answers) =>
      step('reading', (watcher) => previewed(source, { area, answers }, watcher)),
    askAgain: () => setState({ ...state, isAsking: true }),
    // A reminder and the year-end break are no part of the plan.
    prefer: (fields) => setState({ ...state, choices: { ...choices, ...fields } }),
    choose: (fields) =>
      step('comparing', async (watcher) => {
        const chosen = { ...choices, ...fields };
        const result = await planImport(app, preview, chosen, watcher);
        return result.plan ? { ...result, choices: chosen } : result;
      }),
    commit: () =>
      step('saving', async (watcher) => {
        const { plan, undo, ...rest } = await commitImport(app, preview, choices, watcher);
        if (plan) return { done: { plan, undo } };
        return rest.errors || rest.cancelled ? rest : planImport(app, preview, choices, watcher);
      }),
    backToPreview: () => setState({ ...state, done: undefined, isAsking: false }),
    backToAreas: () => setState({ source }),
    close: () => setState({}),
  };
}
