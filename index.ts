import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const { apiUrl, sentryDsn } = Constants.expoConfig?.extra ?? {};
const services = createDeviceServices({ apiUrl, sentryDsn });

registerRootComponent(() => createElement(App, { services }));
