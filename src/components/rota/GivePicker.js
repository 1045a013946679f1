import { useApp } from '../../hooks/useApp.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useT } from '../../hooks/useT.js';
import { giveTurn } from '../../services/rota/handovers.js';
import { optionsOf } from '../../utils/collections.js';
import { Button } from '../common/controls/Button.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { TextField } from '../common/controls/TextField.js';
import { Section } from '../common/rows/Section.js';

export function GivePicker({ item: { record, date, turn }, onDone }) {
  const t = useT();
  const app = useApp();
  const { draft, text, setErrors } = useDraft({ name: '' });

  function giveTo(name) {
    const result = giveTurn(app, record.id, date, name);
    if (result.errors) setErrors(result.errors);
    else onDone(t('rota.give.done', { name: name.trim() }), result);
  }

  return (
    <>
      <Section label={t('rota.give.question')}>
        <ChipGroup
          label={t('rota.give.question')}
          options={optionsOf(turn.lineup.names)}
          value={turn.name}
          onChange={giveTo}
        />
      </Section>
      <TextField
        label={t('rota.give.someoneElse')}
        enterKeyHint="done"
        onSubmitEditing={() => giveTo(draft.name)}
        {...text('name')}
      />
      {draft.name !== '' && (
        <Button large label={t('rota.give.confirm')} onPress={() => giveTo(draft.name)} />
      )}
    </>
  );
}
