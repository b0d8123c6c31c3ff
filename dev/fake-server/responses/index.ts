import type { FakeResponses } from '../types';
import { accountResponses } from './account';
import { adminContentResponses } from './adminContent';
import { adminOperationsResponses } from './adminOperations';
import { checkoutResponses } from './checkout';
import { clubResponses } from './club';
import { moreResponses } from './more';
import { staffResponses } from './staff';
import { ticketsResponses } from './tickets';
import { walletResponses } from './wallet';

export const defaultResponses: FakeResponses = {
  ...accountResponses,
  ...adminContentResponses,
  ...adminOperationsResponses,
  ...checkoutResponses,
  ...clubResponses,
  ...moreResponses,
  ...staffResponses,
  ...ticketsResponses,
  ...walletResponses,
};
