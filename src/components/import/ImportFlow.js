import { useState } from 'react';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useStepBack } from '../../hooks/useStepBack.js';
import { useT } from '../../hooks/useT.js';
import { Card } from '../common/display/Card.js';
import { JobProgress } from '../common/display/JobProgress.js';
import { Screen } from '../common/screens/Screen.js';
import { AreaPicker } from './AreaPicker.js';
import { ImportDone } from './ImportDone.js';
import { ImportPreview } from './ImportPreview.js';
import { Questions } from './Questions.js';
import { SourceChooser } from './SourceChooser.js';
import { lacksAnswers, useImportFlow } from './useImportFlow.js';

export function ImportFlow() {
  const t = useT();
  const flow = useImportFlow();
  const [text, setText] = useState('');
  const { source, preview, done, running } = flow;
  useStepBack(Boolean(source) && !done, () => {
    if (running) running.cancel();
    else if (flow.isAsking && !lacksAnswers(preview)) flow.backToPreview();
    else if (preview && source.areas.length > 1) flow.backToAreas();
    else flow.close();
  });
  useDiscardGuard(!source && text.trim() !== '');

  // Until then, Undo leads back to the pasted text.
  function startOver() {
    if (source.name === '') setText('');
    flow.close();
  }

  if (running?.fraction > 0) {
    return (
      <Screen title={t('importing.title')}>
        <Card padded>
          <JobProgress label={t(`importing.jobs.${running.name}`)} running={running} />
        </Card>
      </Screen>
    );
  }
  if (done) return <ImportDone {...done} onUndone={flow.backToPreview} onStartOver={startOver} />;
  if (!source) return <SourceChooser flow={flow} text={text} onChangeText={setText} />;
  if (!preview) return <AreaPicker flow={flow} />;
  return flow.isAsking ? <Questions flow={flow} /> : <ImportPreview flow={flow} />;
}
