import { useT } from '../../hooks/useT.js';
import { Input } from '../common/controls/Input.js';
import { Section } from '../common/rows/Section.js';

export function TitleField({ form }) {
  const t = useT();
  const { error, ...field } = form.text('title');
  return (
    <Section error={error}>
      <Input
        key={form.titleVersion}
        autoFocus
        label={t('event.title')}
        placeholder={t(`event.quickAdd.example.${form.tab}`)}
        invalid={Boolean(error)}
        autoComplete="off"
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
        {...field}
      />
    </Section>
  );
}
