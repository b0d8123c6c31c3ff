import { buyTickets, type Club } from './club';
import type { Account } from './DevServer';
import type { Phone } from './Phone';

/** Buys a ticket and returns a picture of its code, taken from the guest's screen. */
export async function captureNewTicket(phone: Phone, guest: Account, club: Club): Promise<Buffer> {
  const tickets = await buyTickets(guest, club);
  await phone.openScreen('Ticket', { ticketId: tickets.at(-1)!.id });
  return phone.captureQrCode('Entry code');
}

/** Opens the guest's pay code and returns a picture of it. */
export async function capturePayCode(phone: Phone): Promise<Buffer> {
  await phone.openScreen('PayCode');
  return phone.captureQrCode('Pay code');
}

/** Taps an entry of the Staff tab. */
export async function openStaffEntry(phone: Phone, title: string): Promise<void> {
  await phone.tap('Staff', 'tab');
  await phone.tap(new RegExp(`^${title},`));
}

/** Types an amount such as "12.50" on the cashier's keypad. */
export async function enterAmount(phone: Phone, amount: string): Promise<void> {
  for (const digit of amount.replace('.', '')) await phone.tap(digit);
}

/** Charges `amount` from the cashier's keypad, with `payCode` held in front of the camera. */
export async function submitCharge(phone: Phone, amount: string, payCode: Buffer): Promise<void> {
  await enterAmount(phone, amount);
  await phone.tap(`Scan to charge €${amount}`);
  await phone.showToCamera(payCode);
}
