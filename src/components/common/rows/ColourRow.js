import { useT } from '../../../hooks/useT.js';
import { ITEM_COLOURS } from '../../../theme/colours.js';
import { IconTile } from '../display/IconTile.js';
import { ChoiceRow } from './ChoiceRow.js';
import { CHEVRON } from './Row.js';

// `look` is the icon or mark to show in each colour.
export function ColourRow({ look, onChange }) {
  const t = useT();
  const options = ITEM_COLOURS.map((colour) => ({
    value: colour,
    label: t(`common.colours.${colour}`),
    look: { ...look, colour },
  }));
  return (
    <ChoiceRow
      title={t('common.colour')}
      options={options}
      value={look.colour}
      onChange={onChange}
      indicator={
        <>
          <IconTile {...look} />
          {CHEVRON}
        </>
      }
    />
  );
}
