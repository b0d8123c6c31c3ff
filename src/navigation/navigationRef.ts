import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from './types';

/** Navigates from outside a screen, as a deep link or a tapped reminder does. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
