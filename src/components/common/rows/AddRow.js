import { Row } from './Row.js';

export function AddRow({ title, onPress }) {
  return (
    <Row
      look={{ icon: 'add' }}
      title={title}
      titleColour="accent"
      indicator={null}
      onPress={onPress}
    />
  );
}
