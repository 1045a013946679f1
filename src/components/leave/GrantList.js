import { useRouter } from 'expo-router';
import { useState } from 'react';
import { grantOrigin, grantState } from '../../calendar/leave/leaveGrants.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { Icon } from '../common/display/Icon.js';
import { AddRow } from '../common/rows/AddRow.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

export function GrantList({ grants, payslip }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const shown = grants
    .map((grant) => ({ grant, state: grantState(grant, payslip, today) }))
    .filter(({ state }) => showsAll || state !== 'ended')
    .reverse();

  return (
    <Section label={t('leave.grants.title')} hint={t('leave.grants.hint')}>
      <RowGroup>
        {shown.map(({ grant, state }) => (
          <Row
            key={grant.id}
            title={formatDate(grant.date, 'shortWithYear', t)}
            detail={joinDetails(
              [
                t(`leave.grants.origins.${grantOrigin(grant)}`),
                state && t(`leave.grants.states.${state}`),
              ],
              t,
            )}
            value={t('dates.days', { count: grant.days })}
            onPress={() => router.navigate({ pathname: '/leave/form', params: { id: grant.id } })}
          />
        ))}
        {shown.length < grants.length && (
          <Row
            title={t('leave.grants.showEarlier')}
            titleColour="secondary"
            indicator={<Icon name="chevron-down" size={18} colour="secondary" />}
            onPress={() => setShowsAll(true)}
          />
        )}
        <AddRow title={t('leave.grants.add')} onPress={() => router.navigate('/leave/form')} />
      </RowGroup>
    </Section>
  );
}
