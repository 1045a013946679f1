import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { Button } from '../common/controls/Button.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { grouped, LIMITS_IN_WORDS, quoted } from './importText.js';

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_PRESS = 50;

export function ProblemList({ problems }) {
  const t = useT();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hidden = problems.length - shown;

  return (
    <Section label={t('importing.problems.label')}>
      <RowGroup>
        {problems.slice(0, shown).map(({ line, title, text, reason }, index) => (
          <Row
            key={index}
            look={{ icon: 'warning', colour: 'orange' }}
            title={quoted(joinDetails([title, text], t)) || t('importing.problems.untitled')}
            detail={[
              t('importing.problems.line', { line }),
              t(`importing.reasons.${reason}`, LIMITS_IN_WORDS),
            ].join('\n')}
          />
        ))}
        {hidden > 0 && (
          <Button
            variant="quiet"
            label={t('importing.problems.more', { number: grouped(hidden) })}
            onPress={() => setShown(shown + SHOWN_PER_PRESS)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
