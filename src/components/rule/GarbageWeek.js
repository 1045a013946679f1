import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { rulesInForce } from '../../calendar/rules/rules.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useIsNarrow } from '../../hooks/useScreenWidth.js';
import { useT } from '../../hooks/useT.js';
import {
  newGarbageWeek,
  saveGarbageWeek,
  typesWithoutRule,
} from '../../services/rules/garbageWeek.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { FieldError } from '../common/controls/FieldError.js';
import { Card } from '../common/display/Card.js';
import { RowGroup, Rows } from '../common/rows/RowGroup.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { ReminderRow } from '../reminders/ReminderRow.js';
import { GarbageWeekLine } from './GarbageWeekLine.js';
import { RuleSection } from './RuleSection.js';
import { YearEndBreakRow } from './YearEndBreakRow.js';

const ON_MOST_LEAFLETS = [
  'burnable',
  'nonBurnable',
  'recyclables',
  'plasticBottles',
  'glassBottles',
];

export function GarbageWeek() {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const announce = useAnnounce();
  const narrow = useIsNarrow();
  const rules = useData((data) => data.rules);
  // The new rules must not rearrange the screen while it slides away.
  const [rulesAtSave, setRulesAtSave] = useState(null);
  const shown = { rules: rulesAtSave ?? rules };
  const [showsAll, setShowsAll] = useState(false);

  function save(draft) {
    const result = saveGarbageWeek(app, draft);
    if (result.errors) return result;
    setRulesAtSave(rules);
    announce(t('garbageWeek.saved'), { undo: result.undo });
    return result;
  }

  const form = useForm({
    read: (data) => data.settings,
    draftOf: (_, data) => newGarbageWeek(data),
    save,
  });
  const offered = typesWithoutRule(shown, today);
  const usual = ON_MOST_LEAFLETS.filter((type) => offered.includes(type));
  const types = showsAll || usual.length === 0 ? [...new Set([...usual, ...offered])] : usual;
  const isBlank = types.every((type) => form.draft[type].weekdays.length === 0);

  return (
    <FormScreen title={t('garbageWeek.title')} form={form}>
      {isBlank && form.errors.general && <FieldError error={form.errors.general} />}
      {types.length > 0 && (
        <Card style={narrow ? styles.reaching : styles.lines}>
          <Rows>
            {types.map((type) => (
              <GarbageWeekLine
                key={type}
                type={type}
                error={form.errors[type]}
                {...form.control(type)}
              />
            ))}
            {types.length < offered.length && (
              <Button
                variant="quiet"
                icon="add"
                label={t('rule.moreTypes')}
                onPress={() => setShowsAll(true)}
                style={styles.more}
              />
            )}
          </Rows>
        </Card>
      )}
      <RowGroup>
        <ReminderRow {...form.control('notify')} />
        <YearEndBreakRow brief {...form.control('yearEndBreak')} />
      </RowGroup>
      <RuleSection
        label={t('garbageWeek.existing')}
        rules={rulesInForce(shown, 'garbage', today)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: GAP.small },
  // Seven full-size targets fit the narrowest phone only by reaching into the page's margins.
  reaching: { marginHorizontal: -GAP.medium },
  more: { alignSelf: 'flex-start', paddingHorizontal: GAP.medium },
});
