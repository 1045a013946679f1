export default {
  title: 'About',
  tagline: 'The calendar that you turn once a month',
  version: 'Version {{version}}',
  privacy: 'Privacy',
  topics: {
    device: {
      title: 'What stays on this device',
      text: 'Your plans, photos, birthdays, leave, to-dos and memos. There is no account, and the app never uploads them. The phone’s own backup and photo library follow the phone’s settings.',
    },
    holidays: {
      title: 'What a holiday refresh sends',
      text: 'Only the years that it asks for. The app works fully offline.',
    },
    reports: {
      title: 'What an error report holds',
      text: 'The kind of error, when and where in the app’s code it happened, and the versions of the app and the system. It goes to Sentry, and never holds your text, dates or photos. You can turn it off in Settings.',
    },
  },
  licences: 'Open-source licences',
  licencesIntro:
    'Tsukimekuri is built with these packages. The source of each is on npm, under its name.',
  licencesFailed: 'The licences could not be loaded',
};
