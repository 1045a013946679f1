import { Icon } from '../display/Icon.js';
import { Row } from './Row.js';

// A row that shows or hides what follows it.
export function FoldRow({ isOpen, onChange, ...props }) {
  return (
    <Row
      aria-expanded={isOpen}
      indicator={
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="secondary" />
      }
      onPress={() => onChange(!isOpen)}
      {...props}
    />
  );
}
