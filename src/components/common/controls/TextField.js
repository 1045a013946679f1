import { Input } from './Input.js';
import { Section } from '../rows/Section.js';
import { useTheme } from '../../../hooks/useTheme.js';

export function TextField({ label, hint, error, ...props }) {
  const theme = useTheme();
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
