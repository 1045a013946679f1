import { useState } from 'react';
import { AreaPicker } from './AreaPicker.js';
import { ImportPreview } from './ImportPreview.js';
import { SourceChooser } from './SourceChooser.js';
import { SourceRows } from './SourceRows.js';

export function ImportFlow() {
  const [source, setSource] = useState(null);
  const [area, setArea] = useState(null);
  // Kept, so that a line which the preview names can be put right.
  const [pasted, setPasted] = useState('');

  function open(read, text) {
    setSource(read);
    setArea(read.areas?.length === 1 ? read.areas[0] : null);
    setPasted(text);
  }

  if (!source) return <SourceChooser initialText={pasted} onRead={open} />;

  const header = (
    <SourceRows
      source={source}
      area={area}
      onClose={() => setSource(null)}
      onChangeArea={() => setArea(null)}
    />
  );
  if (source.areas && !area)
    return <AreaPicker areas={source.areas} header={header} onPick={setArea} />;
  const { entries, problems } = area ?? source;
  return (
    <ImportPreview
      kind={source.kind}
      entries={entries}
      problems={problems}
      header={header}
      onStartOver={() => {
        setSource(null);
        setPasted('');
      }}
    />
  );
}
