export default {
  title: 'Reminders',
  text: {
    today: 'Today: {{names}}',
    tomorrow: 'Tomorrow: {{names}}',
    betweenDays: ' / ',
    due: '{{name}} (due)',
    openApp: 'Open Tsukimekuri to keep reminders coming.',
  },
  field: {
    label: 'Reminder',
    modes: { off: 'Off', dayBefore: 'Day before', sameDay: 'Same day', both: 'Both' },
    time: 'Time',
    times: { dayBefore: 'Time the day before', sameDay: 'Time that day' },
    silent: {
      denied: 'This stays silent until you allow notifications.',
      unavailable: 'This rings only in the phone app.',
    },
  },
  row: {
    dayBefore: 'Day before, {{time}}',
    sameDay: 'Same day, {{time}}',
    when: 'When to remind you',
  },
  permission: {
    granted: 'Notifications allowed',
    denied: 'Notification permission denied',
    undetermined: 'Notifications not allowed yet',
    unavailable: 'Not available in a browser',
  },
  banner: {
    denied: {
      title: 'Notifications are turned off',
      message:
        'Your reminder settings are saved. To get reminders, open system settings and allow notifications for Tsukimekuri.',
    },
    undetermined: {
      title: 'Reminders need your permission',
      message: 'Your reminder settings are saved, but nothing rings until you allow notifications.',
    },
    unavailable: {
      title: 'Reminders need the phone app',
      message:
        'A browser cannot show them. Your reminder settings are saved, and a backup takes them to your phone.',
    },
    allow: 'Allow notifications',
  },
  pending: {
    count: 'Pending',
    through: 'Set through',
    topUp: 'Each time you open the app, reminders are set for up to {{days}} days ahead.',
    list: 'Coming up',
    when: '{{date}} · {{time}}',
    none: 'No reminders are pending',
    noneHint: 'Give a garbage day, a duty or an event a reminder, and it is listed here.',
    noneAllowed: 'They are set as soon as notifications are allowed on your phone.',
    noneDue: 'Nothing with a reminder falls in the next {{days}} days.',
    toRules: 'Open fixed events',
    incomplete: 'Some reminders could not be set. The app will try again shortly.',
  },
  birthdays: 'Birthdays',
  todos: 'To-dos due',
  test: {
    send: 'Send a test notification',
    title: 'Test notification',
    body: 'Reminders will arrive like this.',
    sent: 'Test notification sent',
    notAllowed: 'Allow notifications to send a test',
    failed: 'The test could not be sent. Try again.',
  },
};
