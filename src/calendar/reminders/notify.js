export const NO_REMINDER = { dayBefore: null, sameDay: null };

export const isReminderOn = (notify) => Boolean(notify.dayBefore ?? notify.sameDay);

export function reminderText({ dayBefore, sameDay }, t) {
  if (dayBefore && sameDay) return t('items.reminder.both', { dayBefore, sameDay });
  if (dayBefore) return t('items.reminder.dayBefore', { dayBefore });
  return sameDay ? t('items.reminder.sameDay', { sameDay }) : '';
}
