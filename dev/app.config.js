// Expo Go and the browser preview need none of the release configuration's native settings.
module.exports = {
  name: 'Panokeep (dev)',
  slug: 'panokeep',
  scheme: 'panokeep',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  extra: { apiPort: Number(process.env.PORT || 4000) },
};
