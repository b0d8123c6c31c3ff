import type { NightReport, ReportEvent, ReportTenderTotals, ReportTill } from '@/api/schema';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { clubVenue, createInstant, getUser, rooftopVenue, tonightEvent } from './fixtures';

const HOURLY_SALES_CENTS = [
  31500, 52000, 69500, 88400, 123800, 161700, 184250, 128500, 75500, 33500,
];

export const currentNightDate = createInstant(-11 * HOUR_MS).slice(0, 10);

export const tonightFigures: ReportEvent = {
  event: tonightEvent,
  attendance: {
    admittedCount: 612,
    expectedCount: 680,
    checkedInVipTableCount: 3,
    confirmedVipTableCount: 3,
  },
  soldCount: 680,
  stockCount: 750,
  ticketRevenueCents: 1264000,
};

const createTenderTotals = (cardCents: number, cashCents: number): ReportTenderTotals => ({
  totalCents: cardCents + cashCents,
  cardCents,
  cashCents,
  terminalCents: 0,
  reversalCount: 0,
  reversedCents: 0,
});

const createTill = (id: string, name: string, netCents: number, cashCents: number): ReportTill => ({
  id,
  name,
  cashless: {
    netCents,
    chargeCount: Math.round(netCents / 1100),
    chargedCents: netCents,
    reversalCount: 0,
    reversedCents: 0,
  },
  topups: createTenderTotals(0, cashCents),
  payouts: createTenderTotals(0, 0),
});

export function createNightReport(date = currentNightDate): NightReport {
  const startMs = Date.parse(`${date}T11:00:00Z`);
  const cashier = getUser('cashier');
  const cashierTill = createTill(cashier.id, cashier.displayName, 948650, 402000);
  return {
    date,
    currentDate: currentNightDate,
    timeZone: clubVenue.timeZone,
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + DAY_MS).toISOString(),
    attendance: tonightFigures.attendance,
    events: [tonightFigures],
    eventTicketRevenueCents: tonightFigures.ticketRevenueCents,
    ticketSales: {
      card: { soldCount: 41, soldCents: 90200, refundedCount: 1, refundedCents: 2200 },
      wallet: { soldCount: 12, soldCents: 26400, refundedCount: 0, refundedCents: 0 },
      complimentaryCount: 4,
      netCents: 114400,
    },
    retainedDepositCents: 10000,
    retainedDeposits: [
      {
        bookingId: 'booking-retained',
        eventTitle: tonightEvent.title,
        areaName: 'Booth 1',
        guestName: 'Jonas Weidner',
        reason: 'checkedIn',
        amountCents: 10000,
      },
    ],
    topups: createTenderTotals(700000, 402000),
    cashless: cashierTill.cashless,
    payouts: cashierTill.payouts,
    hours: HOURLY_SALES_CENTS.map((netCents, index) => ({
      startsAt: new Date(startMs + (8 + index) * HOUR_MS).toISOString(),
      netCents,
    })),
    venues: [
      createTill(clubVenue.id, clubVenue.name, 711200, 302000),
      createTill(rooftopVenue.id, rooftopVenue.name, 237450, 100000),
    ],
    cashiers: [cashierTill],
    wallets: {
      openingCents: 420000,
      topupCents: 1102000,
      chargeCents: -948650,
      orderPaymentCents: -26400,
      refundCents: 0,
      reversalCents: 0,
      payoutCents: 0,
      chargebackCents: 0,
      forfeitCents: 0,
      closingCents: 546950,
    },
  };
}
