import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { discardQuestion, useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Dialog } from '../common/overlays/Dialog.js';
import { DialogHost } from '../common/overlays/DialogHost.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { DateRow } from '../common/rows/DateRow.js';
import { LeaveField } from '../leave/LeaveField.js';
import { DayPhotos } from '../photo/DayPhotos.js';
import { EventTab } from './EventTab.js';
import { TitleField } from './TitleField.js';
import { TodoTab } from './TodoTab.js';
import { useQuickAdd } from './useQuickAdd.js';

const TABS = ['event', 'todo', 'leave', 'photo'];

// Leave and photos save themselves at each tap, as they do on Day.
function SavedAtOnce({ tab, form }) {
  const t = useT();
  const { date } = form.draft;
  const Field = tab === 'leave' ? LeaveField : DayPhotos;
  return (
    // iOS shows a dialog over a sheet only from inside it.
    <DialogHost>
      <DateRow title={t('event.date')} {...form.control('date')} />
      <Field key={date} date={date} />
    </DialogHost>
  );
}

// Adds an event, a to-do, leave or a photo to a day. Open while it is mounted.
export function QuickAdd({ date, onClose }) {
  const t = useT();
  const form = useQuickAdd(date, onClose);
  const [isAsking, setAsking] = useState(false);
  const { tab } = form;
  const takesTitle = tab === 'event' || tab === 'todo';
  const hasText = form.draft.title.trim() !== '';
  const ask = useCallback(() => setAsking(true), []);
  const close = hasText ? ask : onClose;
  useDiscardGuard(hasText);

  return (
    <Sheet
      title={t('event.quickAdd.title', { date: formatDate(form.draft.date, 'long', t) })}
      onClose={close}
      header={
        <Segmented
          tabs
          even={false}
          label={t('event.quickAdd.what')}
          options={TABS.map((value) => ({ value, label: t(`event.quickAdd.tabs.${value}`) }))}
          value={tab}
          onChange={form.showTab}
        />
      }
      footer={
        <Button
          large
          label={takesTitle ? t('common.save') : t('common.done')}
          onPress={takesTitle ? form.submit : close}
        />
      }
    >
      <View style={styles.page}>
        {takesTitle ? <TitleField form={form} /> : <SavedAtOnce tab={tab} form={form} />}
        {tab === 'event' && <EventTab form={form} />}
        {tab === 'todo' && <TodoTab form={form} />}
      </View>
      {isAsking && (
        <Dialog
          {...discardQuestion(t)}
          onAnswer={(discards) => (discards ? onClose() : setAsking(false))}
        />
      )}
    </Sheet>
  );
}

// As tall as a first event's page, so that the tabs stay under the finger.
const styles = StyleSheet.create({ page: { minHeight: 216, gap: GAP.medium } });
