export default {
  title: 'Settings',
  sections: { plans: 'Plans', holidays: 'Holidays', display: 'Display', data: 'Data', app: 'App' },
  fixedEventsDetail: 'Garbage days and duty shifts',
  eventTypesDetail: 'Hospital visits, meals and more',
  weekStart: 'Week start',
  fiscalStartMonth: 'Fiscal year start month',
  language: 'Language',
  languageName: 'English',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark' },
  followDevice: 'Same as device',
  importDetail: 'A town’s or a company’s calendar',
  exportDetail: 'For other calendars and spreadsheets',
  lastSaved: 'Last saved on this device: {{when}}',
  neverSaved: 'Changes are saved on this device as you make them.',
  setAside_one:
    'One record could not be read. It is kept as it was and goes into your backups. Everything else is fine.',
  setAside_other:
    '{{count}} records could not be read. They are kept as they were and go into your backups. Everything else is fine.',
  reportErrors: 'Error reporting',
  reportErrorsDetail: 'Never holds your text or photos',
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is still there.',
  },
};
