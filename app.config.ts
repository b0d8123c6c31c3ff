import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from './app.base-config';

const apiUrl = process.env.NIGHTJAR_API_URL ?? '';
if (!/^https:\/\/[^\s/]+(\/\S*)?$/.test(apiUrl)) {
  throw new Error(`NIGHTJAR_API_URL must be the server's https:// address, but is "${apiUrl}"`);
}

const baseConfig = createBaseConfig('.');

// The plugin uploads source maps and debug symbols, and fails a release build that has no token.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

export default {
  ...baseConfig,
  plugins: [...(baseConfig.plugins ?? []), ...sentryPlugins],
  extra: { apiUrl: apiUrl.replace(/\/$/, ''), sentryDsn: process.env.SENTRY_DSN },
} satisfies ExpoConfig;
