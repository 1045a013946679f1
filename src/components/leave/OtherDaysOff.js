import { useState } from 'react';
import { otherLook } from '../../calendar/kinds/leave.js';
import { otherPartOf } from '../../calendar/leave/leave.js';
import { otherName } from '../../calendar/leave/leaveText.js';
import { useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { Icon } from '../common/display/Icon.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { LeaveDates } from './LeaveDates.js';

function TypeRow({ other }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        look={otherLook(other)}
        title={otherName(other, t)}
        value={t('dates.days', { count: other.total })}
        aria-expanded={open}
        indicator={
          <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={18} colour="secondary" />
        }
        onPress={() => setOpen(!open)}
      />
      {open && <LeaveDates days={other.days.map(otherPartOf)} />}
    </>
  );
}

// Those that were recorded still show after they are switched off.
export function OtherDaysOff({ others }) {
  const t = useT();
  const isOffered = useSetting('offersOtherDaysOff');
  const shown = others.filter(({ total }) => isOffered || total > 0);
  if (shown.length === 0) return null;
  return (
    <Section label={t('leave.other.title')} hint={t('leave.other.apart')}>
      <RowGroup>
        {shown.map((other) => (
          <TypeRow key={other.type} other={other} />
        ))}
      </RowGroup>
    </Section>
  );
}
