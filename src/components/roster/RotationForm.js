import { StyleSheet, View } from 'react-native';
import { rotationOf } from '../../calendar/roster/rotation.js';
import { shiftsOf } from '../../calendar/roster/shiftDays.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useAnnounce, useAsk, useConfirm } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { listSome } from '../../i18n/sentences.js';
import { draftOfRotation, endRotation, saveRotation } from '../../services/roster/rotation.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { DateRow } from '../common/rows/DateRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { SequenceGrid } from './SequenceGrid.js';
import { ShiftKeys } from './ShiftKeys.js';

const DATES_NAMED = 8;

function useSaveRotation() {
  const t = useT();
  const app = useApp();
  const ask = useAsk();
  const announce = useAnnounce();

  const askAbout = (dates) =>
    ask({
      icon: 'repeat',
      title: t('roster.rotation.entered.title'),
      message: t('roster.rotation.entered.message', {
        dates: listSome(dates, DATES_NAMED, (date) => formatDate(date, 'short', t), t),
      }),
      actions: [
        { value: 'keep', label: t('roster.rotation.entered.keep') },
        { value: 'replace', label: t('roster.rotation.entered.replace'), danger: true },
      ],
    });

  return async (draft) => {
    let result = saveRotation(app, draft);
    if (result.disputed) {
      const choice = await askAbout(result.disputed);
      result = choice ? saveRotation(app, draft, choice) : { cancelled: true };
    }
    if (result.undo) announce(t('roster.rotation.saved'), result);
    return result;
  };
}

export function RotationForm() {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const confirm = useConfirm();
  const rules = useData((data) => data.rules);
  const form = useForm({
    read: (data) => data.rules,
    draftOf: (_, data) => draftOfRotation(data, today),
    save: useSaveRotation(),
  });
  const { start, sequence } = form.draft;
  const { length: count } = sequence;
  const append = (id) => form.change({ sequence: [...sequence, id] });

  async function confirmEnd() {
    const confirmed = await confirm({
      title: t('roster.rotation.end.title'),
      message: t('roster.rotation.end.message'),
      action: t('roster.rotation.end.action'),
    });
    if (confirmed) form.finishWith(() => endRotation(app), t('roster.rotation.end.done'));
  }

  // The keys come first, so that they stay under the thumb while the sequence grows.
  return (
    <FormScreen
      title={t('roster.rotation.title')}
      form={form}
      onDelete={rotationOf({ rules }) && confirmEnd}
    >
      <RowGroup>
        <DateRow title={t('roster.rotation.start')} {...form.control('start')} />
      </RowGroup>
      <Section
        label={t('roster.rotation.sequence')}
        hint={count > 0 ? t('roster.rotation.repeats', { count }) : t('roster.rotation.empty')}
        error={form.errors.sequence}
      >
        <ShiftKeys rules={shiftsOf({ rules })} onPress={append} />
        <View style={styles.tools}>
          <Button
            variant="outline"
            label={t('roster.rotation.blank')}
            onPress={() => append(null)}
            style={styles.tool}
          />
          <Button
            variant="outline"
            icon="backspace-outline"
            label={t('roster.rotation.removeLast')}
            disabled={count === 0}
            onPress={() => form.change({ sequence: sequence.slice(0, -1) })}
            style={styles.tool}
          />
        </View>
        {count > 0 && <SequenceGrid start={start} sequence={sequence} />}
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
  tool: { flexGrow: 1 },
});
