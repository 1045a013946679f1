import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../calendar/kinds/index.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { LEFT_OUT } from '../../services/import/planImport.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { ChoiceSheet } from '../common/overlays/ChoiceSheet.js';
import { Icon } from '../common/display/Icon.js';
import { Row } from '../common/rows/Row.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { groupTitle, itemNotes, itemSummary } from './importText.js';

const ROLE_LOOKS = {
  garbage: KINDS.garbage.look,
  duty: KINDS.duty.look,
  event: KINDS.event.look,
  holiday: KINDS.companyHoliday.look,
  [LEFT_OUT]: { icon: 'remove', colour: 'grey' },
};
// Lines the notes up with the row's words.
const TILE_AND_GAP = 36 + GAP.medium;

// A group with one role is ticked on or off. Any other opens a choice of what it becomes.
export function GroupRow({ item, onChange }) {
  const t = useT();
  const today = useToday();
  const { group, role } = item;
  const isIncluded = role !== LEFT_OUT;
  const title = groupTitle(group, t);
  const row = {
    look: item.look ?? ROLE_LOOKS[role],
    title,
    titleColour: isIncluded ? 'ink' : 'secondary',
    detail: itemSummary(item, today, t),
  };
  const options = [...group.roles, LEFT_OUT].map((value) => ({
    value,
    look: ROLE_LOOKS[value],
    label: t(`importing.roles.${value}`),
  }));

  return (
    <>
      {group.roles.length === 1 ? (
        <Row
          {...row}
          role="checkbox"
          aria-checked={isIncluded}
          indicator={
            <Icon
              name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              colour={isIncluded ? 'accent' : 'secondary'}
            />
          }
          onPress={() => onChange(isIncluded ? LEFT_OUT : group.roles[0])}
        />
      ) : (
        <SheetRow
          {...row}
          sheet={(close) => (
            <ChoiceSheet
              title={title}
              options={options}
              value={role}
              onPick={onChange}
              onClose={close}
            />
          )}
        />
      )}
      {itemNotes(item, today, t).map(({ text, isWarning }) => (
        <View key={text} style={styles.note}>
          <Icon
            name={isWarning ? 'alert-circle' : 'checkmark'}
            size={16}
            colour={isWarning ? 'orange' : 'green'}
          />
          <AppText size="caption" colour={isWarning ? 'orange' : 'green'} style={styles.noteText}>
            {text}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: GAP.hair,
    paddingLeft: TILE_AND_GAP,
    paddingBottom: GAP.small,
  },
  noteText: { flex: 1 },
});
