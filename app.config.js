export default {
  name: 'Tsukimekuri',
  slug: 'tsukimekuri',
  scheme: 'tsukimekuri',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};
