const { createBaseConfig } = require('../app.base-config');

module.exports = {
  ...createBaseConfig('..'),
  platforms: ['ios', 'android', 'web'],
  extra: {
    apiPort: process.env.PORT ?? '8080',
    usesFakeServer: process.env.NIGHTJAR_FAKE_SERVER === '1',
  },
};
