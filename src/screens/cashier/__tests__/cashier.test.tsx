import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { rooftopVenue } from '@dev/fake-server/fixtures';
import { chargeReceipt } from '@dev/fake-server/responses/staff';
import { Refusal, type FakeResponses } from '@dev/fake-server/types';
import { press, renderApp, restartApp, typeText, type RenderedApp } from '@test/renderApp';

const PAY_CODE = 'NJ1.P.0a1b.1800000000.first';

const renderCashier = (responses?: FakeResponses) =>
  renderApp({ user: 'cashier', route: ['Cashier'], responses });

const findHeading = (name: string) => screen.findByRole('heading', { name });

const loseResponse = () => Promise.reject(new Error('the request timed out'));

async function enterDigits(digits: string) {
  for (const digit of digits) await press(digit);
}

async function chargeGuest({ services }: RenderedApp) {
  await enterDigits('1250');
  await press('Scan to charge €12.50');
  await services.camera.showQrCode(PAY_CODE, 30);
}

describe('charge', () => {
  it('is sent once for a pay code held for 30 frames', async () => {
    const app = await renderCashier();

    await chargeGuest(app);

    await findHeading('Charged');
    expect(app.server.listRequests('POST /staff/charge')).toHaveLength(1);
  });

  it('is booked to the venue that was selected before a restart', async () => {
    const app = await renderCashier();
    await press('Perch Rooftop', 'tab');
    await restartApp(app.services, ['Cashier']);

    await chargeGuest(app);

    await findHeading('Charged');
    expect(app.server.listRequests('POST /staff/charge')[0]?.body).toEqual({
      qrPayload: PAY_CODE,
      venueId: rooftopVenue.id,
      amountCents: 1250,
    });
  });

  it('needs a confirmation above 100 EUR', async () => {
    const { services } = await renderCashier();

    await enterDigits('10001');
    await press('Scan to charge €100.01');

    expect(await findHeading('Charge €100.01?')).toBeOnTheScreen();
    expect(services.camera.view).toBeUndefined();
  });

  it('returns to an empty amount on Back from the receipt', async () => {
    await chargeGuest(await renderCashier());
    await findHeading('Charged');

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('€0.00')).toBeOnTheScreen();
  });

  it('shows its outcome when Back is pressed between the scan and the next render', async () => {
    let onRequest = () => {};
    const request = new Promise<void>((resolve) => (onRequest = resolve));
    const { services } = await renderCashier({
      'POST /staff/charge': () => {
        onRequest();
        return chargeReceipt;
      },
    });
    await enterDigits('1250');
    await press('Scan to charge €12.50');
    const view = await services.camera.waitForView();

    await act(async () => {
      view.onScan(PAY_CODE);
      await request;
      navigationRef.goBack();
    });

    expect(await findHeading('Charged')).toBeOnTheScreen();
  });

  it('names an amount above the limit as too high', async () => {
    await renderCashier();

    await enterDigits('200001');

    expect(screen.getByRole('button', { name: 'Amount too high' })).toBeDisabled();
  });

  it('keeps the amount after "Insufficient balance"', async () => {
    await chargeGuest(
      await renderCashier({ 'POST /staff/charge': new Refusal('INSUFFICIENT_BALANCE') }),
    );
    await findHeading('Insufficient balance');

    await press('Change amount');

    expect(await screen.findByRole('button', { name: 'Scan to charge €12.50' })).toBeEnabled();
  });

  it('is not sent when it cannot be stored first', async () => {
    const app = await renderCashier();
    await enterDigits('5');
    await press('Scan to charge €0.05');
    const setItem = jest.mocked(AsyncStorage.setItem);
    const storeItem = setItem.getMockImplementation()!;
    setItem.mockImplementation((key, value) =>
      key.endsWith('pending-cashier-request')
        ? Promise.reject(new Error('the disk is full'))
        : storeItem(key, value),
    );

    await app.services.camera.showQrCode(PAY_CODE);
    await findHeading('Not charged').finally(() => setItem.mockImplementation(storeItem));

    expect(app.server.listRequests('POST /staff/charge')).toEqual([]);
  });
});

describe('top-up', () => {
  it('shows the tender while it waits for the pay code', async () => {
    await renderApp({ user: 'cashier', route: ['Cashier', { mode: 'topUpWalletAtVenue' }] });
    await press('Card terminal', 'tab');
    await enterDigits('2000');

    await press('Scan to add €20.00');

    expect(await screen.findByText(/^Nightjar Club · Card terminal/)).toBeOnTheScreen();
  });
});

describe('charge without a response', () => {
  it('is resolved by its key after a timeout', async () => {
    const app = await renderCashier({ 'POST /staff/charge': loseResponse });

    await chargeGuest(app);

    await screen.findByText(/The charge of €12.50 went through/);
    const chargeKeys = app.server
      .listRequests('POST /staff/charge')
      .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(app.server.listRequests('POST /staff/requests/resolve').map(({ body }) => body)).toEqual(
      chargeKeys.map((idempotencyKey) => ({ operation: 'chargeWallet', idempotencyKey })),
    );
  });

  it('can be repeated once it is voided', async () => {
    await chargeGuest(
      await renderCashier({
        'POST /staff/charge': loseResponse,
        'POST /staff/requests/resolve': { status: 'voided' },
      }),
    );
    await findHeading('Not charged');

    await press('Continue');

    expect(await screen.findByRole('button', { name: 'Scan to charge €12.50' })).toBeEnabled();
  });

  it('blocks the keypad after a restart until its outcome is known', async () => {
    const serverError = new Refusal('SERVICE_UNAVAILABLE', 503);
    const app = await renderCashier({
      'POST /staff/charge': serverError,
      'POST /staff/requests/resolve': serverError,
    });
    await chargeGuest(app);
    await findHeading('Checking the last payment');

    await restartApp(app.services, ['Cashier']);

    expect(await screen.findByText(/The charge of €12.50 may or may not/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '1' })).toBeNull();
  });

  it('is reported when the app was closed while it was in flight', async () => {
    let respond = () => {};
    const response = new Promise<typeof chargeReceipt>((resolve) => {
      respond = () => resolve(chargeReceipt);
    });
    const app = await renderCashier({ 'POST /staff/charge': () => response });
    await chargeGuest(app);
    await screen.findByText('Checking…');

    await restartApp(app.services, ['Cashier']);

    expect(await screen.findByText(/The charge of €12.50 went through/)).toBeOnTheScreen();
    await act(async () => respond()); // Ends the request's timeout timer.
  });

  it('is not reported again once the cashier has seen its outcome', async () => {
    const app = await renderCashier({ 'POST /staff/charge': loseResponse });
    await chargeGuest(app);
    await press('Continue');

    await restartApp(app.services, ['Cashier']);

    expect(await screen.findByText('Amount to charge')).toBeOnTheScreen();
  });
});

describe('reversal', () => {
  async function openCharge(responses?: FakeResponses) {
    const app = await renderApp({ user: 'cashier', route: ['CashierTransactions'], responses });
    await press(/^Mara Lindqvist, Charge/);
    return app;
  }

  it('needs a reason', async () => {
    await openCharge();

    await press('Reverse €12.50');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  it('is resolved after a lost response', async () => {
    await openCharge({ 'POST /staff/charges/{id}/reverse': loseResponse });

    await typeText('Reason', 'Wrong amount');
    await press('Reverse €12.50');

    expect(await findHeading('Reversed')).toBeOnTheScreen();
  });
});
