import { useRouter } from 'expo-router';
import { useT } from '../../hooks/useT.js';
import { Button } from '../common/controls/Button.js';
import { TextField } from '../common/controls/TextField.js';
import { Notice } from '../common/display/Notice.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { Screen } from '../common/screens/Screen.js';
import { ImportList } from './ImportList.js';
import { SOURCE_LOOKS } from './SourceRows.js';

export function SourceChooser({ flow, text, onChangeText }) {
  const t = useT();
  const router = useRouter();
  const isBlank = text.trim() === '';
  const why = flow.errors?.general;
  const isOfText = flow.name === '';
  const openBackup = {
    label: t('importing.openBackup'),
    onPress: () => router.navigate('/settings/backup'),
  };

  function type(typed) {
    onChangeText(typed);
    if (why) flow.close();
  }

  return (
    <Screen
      title={t('importing.title')}
      mainAction={
        isBlank ? null : { label: t('importing.preview'), onPress: () => flow.openText(text) }
      }
    >
      {why && !isOfText ? (
        <Notice
          tone="error"
          title={flow.name}
          message={t(why.key, why.values)}
          action={['zip', 'backup'].includes(flow.refusal) ? openBackup : null}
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
        label={t('importing.chooseFile')}
        onPress={flow.openFile}
      />
      <TextField
        multiline
        numberOfLines={4}
        autoCapitalize="none"
        autoCorrect={false}
        label={t('importing.paste.label')}
        hint={t('importing.paste.hint')}
        placeholder={t('importing.paste.example')}
        initialText={text}
        error={isOfText ? why : undefined}
        onChangeText={type}
      />
      <ImportList run={flow.run} />
    </Screen>
  );
}
