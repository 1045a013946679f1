import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../src/components/common/controls/Button.js';
import { Row } from '../../src/components/common/rows/Row.js';
import { RowGroup } from '../../src/components/common/rows/RowGroup.js';
import { Section } from '../../src/components/common/rows/Section.js';

const DAYS_SHOWN = 3;

export function WidgetTimeline({ homeScreen }) {
  const timeline = useStore(homeScreen, (state) => state.timeline);
  const [place, setPlace] = useState(0);
  return (
    <Section label={`Widget timeline: entry ${place + 1} of ${timeline.length}`}>
      <RowGroup>
        {timeline[place]?.days.slice(0, DAYS_SHOWN).map(({ heading, names }) => (
          <Row key={heading} title={heading} detail={names.map(({ text }) => text).join(' / ')} />
        ))}
      </RowGroup>
      <Button
        variant="outline"
        label="After the next midnight"
        onPress={() => setPlace((place + 1) % timeline.length || 0)}
      />
    </Section>
  );
}
