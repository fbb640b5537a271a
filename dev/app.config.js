const { version } = require('../package.json');

// The slug and scheme equal those of the root configuration, so that a dev build opens this project.
module.exports = {
  name: 'Leafscout',
  slug: 'leafscout',
  scheme: 'leafscout',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  // Mapbox refuses to create a map with an empty token. With this placeholder it loads no tiles.
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN ?? 'pk.placeholder' },
};
