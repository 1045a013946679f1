import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { TextField } from '../common/controls/TextField.js';
import { Notice } from '../common/display/Notice.js';
import { Section } from '../common/rows/Section.js';
import { Screen } from '../common/screens/Screen.js';
import { optionText } from './importText.js';
import { SourceRows } from './SourceRows.js';
import { lacksAnswers } from './useImportFlow.js';

// What the file leaves open. A code may stay as it is, but each choice must be made.
export function Questions({ flow }) {
  const t = useT();
  const { questions, answers: given } = flow.preview;
  const [answers, setAnswers] = useState(given);
  const why = flow.errors?.general;
  const codes = questions.filter(({ options }) => !options);
  const complete = { ...Object.fromEntries(codes.map(({ key }) => [key, ''])), ...answers };

  function fieldOf({ key, kind, title, options }) {
    const label = t(`importing.questions.${kind}`, { title });
    const onChange = (value) => setAnswers((before) => ({ ...before, [key]: value }));
    if (!options) {
      return (
        <TextField
          key={key}
          label={label}
          placeholder={title}
          initialText={answers[key]}
          onChangeText={onChange}
        />
      );
    }
    return (
      <Section key={key} label={label}>
        <ChipGroup
          label={label}
          options={options.map((option) => ({
            value: option.value,
            label: optionText(kind, option, t),
          }))}
          value={answers[key]}
          onChange={onChange}
        />
      </Section>
    );
  }

  return (
    <Screen
      title={t('importing.title')}
      mainAction={{
        label: t('importing.preview'),
        disabled: lacksAnswers({ questions, answers: complete }),
        onPress: () => flow.answer(complete),
      }}
    >
      <SourceRows flow={flow} />
      {why ? (
        <Notice tone="error" message={t(why.key, why.values)} />
      ) : (
        <Notice
          message={t(codes.length > 0 ? 'importing.questions.whyCodes' : 'importing.questions.why')}
        />
      )}
      {questions.map(fieldOf)}
    </Screen>
  );
}
