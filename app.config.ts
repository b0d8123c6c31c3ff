import type { ExpoConfig } from 'expo/config';

import { createBaseConfig } from './app.base-config';

const apiUrl = process.env.NIGHTJAR_API_URL ?? '';
if (!/^https:\/\/[^\s/]+(\/\S*)?$/.test(apiUrl)) {
  throw new Error(`NIGHTJAR_API_URL must be the server's https:// address, but is "${apiUrl}"`);
}

export default {
  ...createBaseConfig('.'),
  extra: { apiUrl: apiUrl.replace(/\/$/, ''), sentryDsn: process.env.SENTRY_DSN },
} satisfies ExpoConfig;
