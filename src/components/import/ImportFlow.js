import { useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { useForm } from '../../hooks/useForm.js';
import { readPastedText } from '../../services/import/sources.js';
import { AreaPicker } from './AreaPicker.js';
import { ImportPreview } from './ImportPreview.js';
import { refusalProblem } from './importText.js';
import { SourceChooser } from './SourceChooser.js';
import { SourceRows } from './SourceRows.js';

export function ImportFlow() {
  const app = useApp();
  const [source, setSource] = useState(null);
  const [area, setArea] = useState(null);

  const openArea = (chosen) => setArea(chosen && { ...chosen, ...chosen.read() });

  function open(read) {
    setSource(read);
    openArea(read.areas?.length === 1 ? read.areas[0] : null);
  }

  // The form outlasts its field, so that leaving the preview also asks before the text is lost.
  const form = useForm({
    draftOf: () => ({ text: '' }),
    async save({ text }) {
      const read = await readPastedText(app, text);
      if (read.refusal) return { errors: { text: refusalProblem(read) } };
      open({ ...read, text });
      return { cancelled: true };
    },
  });

  function close() {
    if (source.text) form.change({ text: source.text });
    setSource(null);
  }

  if (!source) return <SourceChooser form={form} onRead={open} />;

  const header = (
    <SourceRows source={source} area={area} onClose={close} onChangeArea={() => setArea(null)} />
  );
  if (source.areas && !area) {
    return <AreaPicker areas={source.areas} header={header} onPick={openArea} />;
  }
  const { entries, problems } = area ?? source;
  return (
    <ImportPreview
      kind={source.kind}
      entries={entries}
      problems={problems}
      header={header}
      onImported={() => source.text && form.change({ text: '' })}
      onStartOver={() => setSource(null)}
    />
  );
}
