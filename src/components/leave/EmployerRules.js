import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { FIRST_GRANTS } from '../../services/leave/leaveTracking.js';
import { optionsOf } from '../../utils/collections.js';
import { Icon } from '../common/display/Icon.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { DateRow } from '../common/rows/DateRow.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { CommonDateRow } from './CommonDateRow.js';

// Folded away while the employer does just as the law says.
export function EmployerRules({ form }) {
  const t = useT();
  const { hiredOn, firstGrant, firstGrantOn, commonDate, spendsNewest } = form.draft;
  const [open, setOpen] = useState(
    firstGrant !== 'sixMonths' || commonDate !== null || spendsNewest,
  );

  if (!open) {
    return (
      <RowGroup>
        <Row
          look={{ icon: 'business-outline', colour: 'grey' }}
          title={t('leave.rules.title')}
          detail={t('leave.rules.invitation')}
          indicator={<Icon name="chevron-down" size={18} colour="secondary" />}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Section label={t('leave.rules.title')} error={form.errors.firstGrantOn}>
      <RowGroup>
        <ChoiceRow
          title={t('leave.rules.firstGrant')}
          options={optionsOf(FIRST_GRANTS, (value) => t(`leave.rules.firstGrants.${value}`))}
          value={firstGrant}
          // Naming the date as well clears its error.
          onChange={(value) => form.change({ firstGrant: value, firstGrantOn })}
        />
        {firstGrant === 'otherDay' && (
          <DateRow
            title={t('leave.rules.firstGrantOn')}
            suggested={hiredOn}
            {...form.control('firstGrantOn')}
          />
        )}
        <CommonDateRow {...form.control('commonDate')} />
        <ChoiceRow
          title={t('leave.rules.order')}
          options={[
            { value: false, label: t('leave.rules.oldest') },
            { value: true, label: t('leave.rules.newest') },
          ]}
          {...form.control('spendsNewest')}
        />
      </RowGroup>
    </Section>
  );
}
