import { StyleSheet, View } from 'react-native';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { KINDS } from '../../calendar/kinds/index.js';
import { ruleLook } from '../../calendar/rules/rules.js';
import { nextDates } from '../../calendar/schedule/recurrence.js';
import { LEFT_OUT } from '../../formats/titles/suggestions.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { ChoiceSheet } from '../common/overlays/ChoiceSheet.js';
import { Row } from '../common/rows/Row.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { groupTitle, itemNotes, itemSummary } from './groupText.js';
import { isIncluded } from './importText.js';

const NEXT_SHOWN = 3;
const UNDECIDED_LOOK = { icon: 'help' };
const ROLE_LOOKS = {
  garbage: KINDS.garbage.look,
  duty: KINDS.duty.look,
  event: KINDS.event.look,
  holiday: KINDS.companyHoliday.look,
  workday: KINDS.workingDay.look,
  birthday: KINDS.birthday.look,
  [LEFT_OUT]: { icon: 'remove', colour: 'grey' },
};
// Lines the notes up with the row's words.
const TILE_AND_GAP = 36 + GAP.medium;

export function TickRow({ isTicked, ...props }) {
  const tick = (
    <Icon
      name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      colour={isTicked ? 'accent' : 'secondary'}
    />
  );
  return <Row role="checkbox" aria-checked={isTicked} indicator={tick} {...props} />;
}

export function RoleSheet({ roles, ...props }) {
  const t = useT();
  const optionOf = (value) => ({
    value,
    look: ROLE_LOOKS[value],
    label: t(`importing.roles.${value}`),
  });
  return <ChoiceSheet options={[...roles, LEFT_OUT].map(optionOf)} {...props} />;
}

// A group with one role is ticked on or off. Any other opens a choice of what it becomes.
export function GroupRow({ item, yearEndBreak, onChange }) {
  const t = useT();
  const today = useToday();
  const { store } = useApp();
  const { group, role, rule, schedule } = item;
  const closures = {
    ...closuresFor(store.data(), role),
    ...(role === 'garbage' && { yearEndBreak }),
  };
  const next = schedule && nextDates(schedule, today, NEXT_SHOWN, closures);
  const title = groupTitle(group, t);
  const row = {
    look: rule ? ruleLook(rule) : (ROLE_LOOKS[role] ?? UNDECIDED_LOOK),
    title,
    titleColour: role === LEFT_OUT ? 'secondary' : 'ink',
    detail: itemSummary({ ...item, next }, today, t),
  };

  return (
    <>
      {group.roles.length === 1 ? (
        <TickRow
          {...row}
          isTicked={isIncluded(item)}
          onPress={() => onChange(isIncluded(item) ? LEFT_OUT : group.roles[0])}
        />
      ) : (
        <SheetRow
          {...row}
          sheet={(close) => (
            <RoleSheet
              title={title}
              roles={group.roles}
              value={role}
              onPick={onChange}
              onClose={close}
            />
          )}
        />
      )}
      {itemNotes({ ...item, next }, today, t).map(({ text, isWarning }) => (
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
