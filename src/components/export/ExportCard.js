import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useJob } from '../../hooks/useJob.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { JobProgress } from '../common/display/JobProgress.js';
import { Row } from '../common/rows/Row.js';
import { Section } from '../common/rows/Section.js';

// `heading` is a Row's props. An `emptyMessage` takes the place of the choices and the button.
// An export shows its progress only once it has had to pause.
export function ExportCard({ heading, hint, emptyMessage, actionLabel, onExport, children }) {
  const t = useT();
  const announce = useAnnounce();
  const { running, run } = useJob();
  const [error, setError] = useState();

  async function exportFile() {
    setError(undefined);
    const { name, errors } = await run('export', onExport);
    if (name) announce(t('exporting.done', { name }));
    else setError(errors?.general);
  }

  return (
    <Section hint={!emptyMessage && hint} error={error}>
      <Card padded style={styles.card}>
        <Row {...heading} />
        {emptyMessage ? (
          <AppText phrased size="small" colour="secondary">
            {emptyMessage}
          </AppText>
        ) : (
          <>
            {children}
            {running?.fraction > 0 ? (
              <JobProgress label={t('exporting.working')} running={running} />
            ) : (
              <Button icon="share-outline" label={actionLabel} onPress={exportFile} />
            )}
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GAP.small, gap: GAP.small },
});
