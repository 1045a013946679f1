export default {
  title: 'Home-screen widget',
  about: 'See today, tomorrow and the days after without opening the app.',
  aboutInBrowser: 'The phone app can show today, tomorrow and the days after on your home screen.',
  adding: {
    ios: {
      phone: 'On an iPhone',
      steps:
        '1. Touch and hold the home screen.\n2. Tap Edit, then Add Widget.\n3. Find Tsukimekuri and choose a size.',
    },
    android: {
      phone: 'On Android',
      steps:
        '1. Touch and hold the home screen.\n2. Tap Widgets and find Tsukimekuri.\n3. Drag it out. Make it taller for more days.',
    },
  },
  nothing: 'Nothing planned',
  openApp: 'Open the app to update',
};
