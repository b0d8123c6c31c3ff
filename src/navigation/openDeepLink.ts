import { StackActions } from '@react-navigation/native';

import type { DeepLink } from '@/utils/deepLink';

import { navigationRef } from './navigationRef';
import type { RootRoutes } from './types';

/** Opens the screen of `link`. The tabs stay underneath it. */
export function openDeepLink(link: DeepLink): void {
  switch (link.type) {
    case 'event':
      return pushRoute('EventDetail', { eventId: link.id });
    case 'ticket':
      return pushRoute('Ticket', { ticketId: link.id });
    case 'checkIn':
      return pushRoute('CheckIn', undefined);
    case 'transfers':
      return navigationRef.navigate('Tabs', { screen: 'Tickets' }, { pop: true });
  }
}

/** Pushes, because `navigate` would reuse an open screen together with its state for other `params`. */
function pushRoute<Name extends keyof RootRoutes>(name: Name, params: RootRoutes[Name]): void {
  const route = navigationRef.getCurrentRoute();
  const isOpen = route?.name === name && JSON.stringify(route.params) === JSON.stringify(params);
  if (!isOpen) navigationRef.dispatch(StackActions.push(name, params));
}
