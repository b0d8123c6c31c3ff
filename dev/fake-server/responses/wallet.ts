import type {
  CodeRound,
  Notification,
  PayCode,
  Reward,
  Voucher,
  WalletTransaction,
} from '@/api/schema';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { clubVenue, createInstant, laterEvent, tonightEvent } from '../fixtures';
import type { FakeResponses } from '../types';

const MAC = 'A'.repeat(22);

export const barCharge: WalletTransaction = {
  id: 'transaction-charge',
  type: 'payment',
  amountCents: -1250,
  coinsDelta: 12,
  resultingBalanceCents: 6750,
  resultingCoinBalance: 248,
  venueName: clubVenue.name,
  timeZone: clubVenue.timeZone,
  description: '',
  isReversed: false,
  createdAt: createInstant(-HOUR_MS),
};

const cardTopUp: WalletTransaction = {
  id: 'transaction-top-up',
  type: 'topup',
  amountCents: 5000,
  coinsDelta: 0,
  resultingBalanceCents: 8000,
  resultingCoinBalance: 236,
  tender: 'card',
  description: '',
  isReversed: false,
  createdAt: createInstant(-DAY_MS),
};

export const createPayCode = (latestTransaction = barCharge): PayCode => ({
  qrPayload: `pay-code.${latestTransaction.id}.${Date.now()}.${MAC}`,
  serverTime: createInstant(0),
  rotatesAt: createInstant(30_000),
  expiresAt: createInstant(60_000),
  wallet: {
    balanceCents: latestTransaction.resultingBalanceCents,
    coinBalance: latestTransaction.resultingCoinBalance,
    shortfallCents: 0,
  },
  latestTransaction,
});

export const rewards: Reward[] = (
  [
    { title: 'Free cloakroom', icon: 'cloakroom', coinCost: 40 },
    { title: 'House cocktail', icon: 'drink', coinCost: 120 },
    { title: 'Skip the queue', icon: 'fastLane', coinCost: 300 },
    { title: 'Free entry', icon: 'ticket', coinCost: 450 },
  ] as const
).map((reward) => ({ ...reward, id: `reward-${reward.icon}`, version: 1, isActive: true }));

export const cocktailVoucher: Voucher = {
  id: 'voucher-cocktail',
  title: 'House cocktail',
  icon: 'drink',
  coinCost: 120,
  createdAt: createInstant(-DAY_MS),
};

export const openRound: CodeRound = {
  id: 'round-open',
  status: 'open',
  prizeCoins: 500,
  startsAt: createInstant(-DAY_MS),
  endsAt: createInstant(DAY_MS),
  isWinner: false,
  maximumGuessCount: 6,
  guesses: [{ value: '1234', exactCount: 0, misplacedCount: 1 }],
};

export const notifications: Notification[] = [
  {
    id: 'notification-stock',
    kind: 'stockReturned',
    title: `Tickets for ${laterEvent.title} are back`,
    body: 'They go to whoever buys first.',
    eventId: laterEvent.id,
    isRead: false,
    createdAt: createInstant(-HOUR_MS),
  },
  {
    id: 'notification-vip',
    kind: 'vipDecision',
    title: 'Your VIP table is confirmed',
    body: `Moon Booth is yours for ${tonightEvent.title}.`,
    eventId: tonightEvent.id,
    isRead: true,
    createdAt: createInstant(-2 * DAY_MS),
  },
];

export const walletResponses: FakeResponses = {
  'GET /wallet/pay-code': () => createPayCode(),
  'GET /wallet/transactions': { items: [barCharge, cardTopUp] },
  'GET /rewards': rewards,
  'POST /rewards/{id}/redeem': cocktailVoucher,
  'GET /vouchers': { items: [cocktailVoucher] },
  'GET /vouchers/{id}/qr-payloads': ({ id }) => ({
    serverTime: createInstant(0),
    series: [
      {
        prefix: id,
        firstTimestamp: Math.floor(Date.now() / 1000),
        stepSeconds: 30,
        macs: MAC.repeat(10),
      },
    ],
  }),
  'GET /rounds/active': { round: openRound },
  'POST /rounds/{id}/guesses': ({ body }) => ({
    ...openRound,
    guesses: [...openRound.guesses, { value: body.value, exactCount: 2, misplacedCount: 1 }],
  }),
  'GET /me/notifications': { items: notifications, unreadCount: 1 },
  'POST /me/notifications/{id}/read': undefined,
};
