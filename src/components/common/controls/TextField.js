import { Section } from '../rows/Section.js';
import { Input } from './Input.js';

export function TextField({ label, hint, error, ...props }) {
  return (
    <Section label={label} hint={hint} error={error}>
      <Input label={label} invalid={Boolean(error)} {...props} />
    </Section>
  );
}
