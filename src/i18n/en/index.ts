import { adminContent } from './adminContent';
import { adminOperations } from './adminOperations';
import { bonus } from './bonus';
import { cashier } from './cashier';
import { checkout } from './checkout';
import { club } from './club';
import { common } from './common';
import { door } from './door';
import { errors } from './errors';
import { events } from './events';
import { feed } from './feed';
import { inbox } from './inbox';
import { more } from './more';
import { reminders } from './reminders';
import { report } from './report';
import { signIn } from './signIn';
import { staff } from './staff';
import { tickets } from './tickets';
import { validation } from './validation';
import { vip } from './vip';
import { wallet } from './wallet';

export const en = {
  adminContent,
  adminOperations,
  bonus,
  cashier,
  checkout,
  club,
  common,
  door,
  errors,
  events,
  feed,
  inbox,
  more,
  reminders,
  report,
  signIn,
  staff,
  tickets,
  validation,
  vip,
  wallet,
} as const;
