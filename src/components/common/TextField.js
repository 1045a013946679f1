import { Input } from './Input.js';
import { Section } from './Section.js';
import { useLook } from '../../hooks/useLook.js';

export function TextField({ label, hint, error, ...props }) {
  const theme = useLook();
  return (
    <Section label={label} hint={hint} error={error}>
      <Input
        label={label}
        aria-invalid={Boolean(error)}
        style={error && theme.edge.red}
        {...props}
      />
    </Section>
  );
}
