import { useStore } from 'zustand';
import { Button } from '../../src/components/common/controls/Button.js';
import { Segmented } from '../../src/components/common/controls/Segmented.js';
import { Sheet } from '../../src/components/common/overlays/Sheet.js';
import { Section } from '../../src/components/common/rows/Section.js';
import { useApp } from '../../src/hooks/useApp.js';
import { askToRemind } from '../../src/services/reminders/reminders.js';
import { answers, POSSIBLE_ANSWERS } from '../answers.js';
import { loadSampleHousehold } from '../sampleHousehold.js';
import { closePanel } from './panelState.js';
import { PendingReminders } from './PendingReminders.js';
import { WidgetTimeline } from './WidgetTimeline.js';

const LABELS = {
  notifications: 'Notification permission',
  camera: 'Camera permission',
  cameraRoll: 'Photo library permission',
  feed: 'Holiday feed',
};

export function DevPanel() {
  const app = useApp();
  const chosen = useStore(answers);

  async function loadSample() {
    await loadSampleHousehold(app);
    await askToRemind(app);
    closePanel();
  }

  return (
    <Sheet title="Dev panel" onClose={closePanel}>
      <Button label="Load sample household" onPress={loadSample} />
      {Object.entries(POSSIBLE_ANSWERS).map(([name, values]) => (
        <Section key={name} label={LABELS[name]}>
          <Segmented
            label={LABELS[name]}
            options={values.map((value) => ({ value, label: value }))}
            value={chosen[name]}
            onChange={(value) => answers.setState({ [name]: value })}
          />
        </Section>
      ))}
      {app.device.widget.homeScreen && <WidgetTimeline homeScreen={app.device.widget.homeScreen} />}
      <PendingReminders />
    </Sheet>
  );
}
