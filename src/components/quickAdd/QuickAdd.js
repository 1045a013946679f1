import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { discardQuestion, useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { optionsOf } from '../../utils/collections.js';
import { Button } from '../common/controls/Button.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Dialog } from '../common/overlays/Dialog.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { DateRow } from '../common/rows/DateRow.js';
import { AddPhoto } from '../photo/AddPhoto.js';
import { EventTab } from './EventTab.js';
import { LeaveTab } from './LeaveTab.js';
import { TitleField } from './TitleField.js';
import { TodoTab } from './TodoTab.js';
import { useQuickAdd } from './useQuickAdd.js';

const TABS = ['event', 'todo', 'leave', 'photo'];
const TODO_PAGE_HEIGHT = 225;

// Adds an event, a to-do, leave or a photo to a day. Open while it is mounted.
export function QuickAdd({ date, onClose }) {
  const t = useT();
  const form = useQuickAdd(date, onClose);
  const [isAsking, setAsking] = useState(false);
  // No page is lower than one before it, so that the tabs stay under the finger.
  const [minHeight, setMinHeight] = useState(TODO_PAGE_HEIGHT);
  const height = useRef(0);
  const { tab } = form;
  const day = form.draft.date;
  // Leave and photos save themselves at each tap, as they do on Day.
  const takesTitle = tab === 'event' || tab === 'todo';
  const hasText = form.draft.title.trim() !== '';
  const ask = useCallback(() => setAsking(true), []);
  const close = hasText ? ask : onClose;
  useDiscardGuard(hasText);

  function measure({ nativeEvent: { layout } }) {
    height.current = layout.height;
  }

  function showTab(chosen) {
    setMinHeight(Math.max(minHeight, height.current));
    form.showTab(chosen);
  }

  function photoAdded() {
    form.announceAdded();
    close();
  }

  return (
    <Sheet
      title={t('event.quickAdd.title', { date: formatDate(day, 'long', t) })}
      onClose={close}
      header={
        <Segmented
          tabs
          even={false}
          label={t('event.quickAdd.what')}
          options={optionsOf(TABS, (value) => t(`event.quickAdd.tabs.${value}`))}
          value={tab}
          onChange={showTab}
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
      <View onLayout={measure} style={[styles.page, { minHeight }]}>
        {takesTitle && <TitleField form={form} />}
        {tab === 'event' && <EventTab form={form} />}
        {tab === 'todo' && <TodoTab form={form} />}
        {tab === 'leave' && <LeaveTab form={form} />}
        {tab === 'photo' && <DateRow title={t('event.date')} {...form.control('date')} />}
        {tab === 'photo' && <AddPhoto key={day} date={day} onAdded={photoAdded} />}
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

const styles = StyleSheet.create({ page: { gap: GAP.medium } });
