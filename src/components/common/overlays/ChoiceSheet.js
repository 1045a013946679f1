import { View } from 'react-native';
import { Icon } from '../display/Icon.js';
import { Row } from '../rows/Row.js';
import { Rows } from '../rows/RowGroup.js';
import { Sheet } from './Sheet.js';

// `options` are `{ value, label, detail, look }`.
export function ChoiceSheet({ title, options, value, onPick, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <Rows>
          {options.map((option) => (
            <Row
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              look={option.look}
              title={option.label}
              detail={option.detail}
              indicator={option.value === value && <Icon name="checkmark" colour="accent" />}
              onPress={() => {
                onClose();
                onPick(option.value);
              }}
            />
          ))}
        </Rows>
      </View>
    </Sheet>
  );
}
