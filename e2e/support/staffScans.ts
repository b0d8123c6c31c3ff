import { readData } from '@/api/readData';

import { createIdempotencyHeader, type Account } from './DevServer';
import { decodeQrPicture, type Phone } from './Phone';

export async function readQrPayload(phone: Phone, label: string): Promise<string> {
  const qrPayload = decodeQrPicture(await phone.captureQrCode(label));
  if (!qrPayload) throw new Error(`the image labelled "${label}" has no decodable QR code`);
  return qrPayload;
}

/** Charges the pay code on the guest's screen through the API. */
export async function chargePayCode(
  cashier: Account,
  guestPhone: Phone,
  venueId: string,
  amountCents: number,
) {
  return readData(
    cashier.api.POST('/staff/charge', {
      params: { header: createIdempotencyHeader() },
      body: { qrPayload: await readQrPayload(guestPhone, 'Pay code'), venueId, amountCents },
    }),
  );
}

/** Scans the voucher on the guest's screen through the API. */
export async function scanVoucher(staff: Account, guestPhone: Phone) {
  return readData(
    staff.api.POST('/staff/vouchers/scan', {
      params: { header: createIdempotencyHeader() },
      body: { qrPayload: await readQrPayload(guestPhone, 'Voucher code') },
    }),
  );
}
