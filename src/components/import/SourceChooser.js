import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { readChosenFile } from '../../services/import/sources.js';
import { Button } from '../common/controls/Button.js';
import { Notice } from '../common/display/Notice.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Screen } from '../common/screens/Screen.js';
import { Section } from '../common/rows/Section.js';
import { TextField } from '../common/controls/TextField.js';
import { refusalProblem } from './importText.js';
import { SOURCE_LOOKS } from './sourceLooks.js';

// `form` holds the pasted text.
export function SourceChooser({ form, onRead }) {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const [isReading, setReading] = useState(false);
  const [refused, setRefused] = useState(null);

  async function chooseFile() {
    const source = await readChosenFile(app, () => setReading(true));
    setReading(false);
    if (source?.refusal) setRefused(source);
    else if (source) onRead(source);
  }

  const isBlank = form.draft.text.trim() === '';
  const why = refused && refusalProblem(refused);
  const openBackup = {
    label: t('importing.openBackup'),
    onPress: () => router.navigate('/settings/backup'),
  };

  return (
    <Screen
      title={t('importing.title')}
      mainAction={isBlank ? null : { label: t('importing.preview'), onPress: form.submit }}
    >
      {refused ? (
        <Notice
          tone="error"
          title={refused.name}
          message={t(why.key, why.values)}
          action={refused.refusal === 'zip' ? openBackup : null}
        />
      ) : (
        <Section hint={t('importing.promise')}>
          <RowGroup>
            {Object.entries(SOURCE_LOOKS).map(([kind, look]) => (
              <Row
                key={kind}
                look={look}
                title={t(`importing.kinds.${kind}`)}
                detail={t(`importing.kindDetails.${kind}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Button
        large
        icon="folder-open-outline"
        variant={isBlank ? 'main' : 'outline'}
        label={isReading ? t('importing.reading') : t('importing.chooseFile')}
        disabled={isReading}
        onPress={chooseFile}
      />
      <TextField
        multiline
        numberOfLines={5}
        autoCapitalize="none"
        autoCorrect={false}
        label={t('importing.paste.label')}
        hint={t('importing.paste.hint')}
        placeholder={t('importing.paste.example')}
        {...form.text('text')}
      />
    </Screen>
  );
}
