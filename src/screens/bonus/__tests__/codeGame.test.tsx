import { screen } from '@testing-library/react-native';

import { openRound } from '@dev/fake-server/responses/wallet';
import { Refusal } from '@dev/fake-server/types';
import { press, renderApp, restartApp, setNetworkConnected } from '@test/renderApp';

async function typeDigits(digits: string) {
  for (const digit of digits) await press(digit);
}

async function submitGuess(value: string) {
  await typeDigits(value);
  await press('Submit guess');
}

describe('Crack the Code', () => {
  it('adds a scored guess to the history', async () => {
    const scoredRound = {
      ...openRound,
      guesses: [{ value: '0071', exactCount: 2, misplacedCount: 1 }],
    };
    const { server } = await renderApp({ route: ['CodeGame'] });
    await typeDigits('0071');
    server.setResponses({
      'POST /rounds/{id}/guesses': scoredRound,
      'GET /rounds/active': { round: scoredRound },
    });

    await press('Submit guess');

    expect(
      await screen.findByLabelText('0 0 7 1: 2 in the right place, 1 in the wrong place'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['an incomplete guess', '730'],
    ['a repeated guess', '1234'],
  ])('blocks %s', async (_description, digits) => {
    await renderApp({ route: ['CodeGame'] });

    await typeDigits(digits);

    expect(screen.getByRole('button', { name: 'Submit guess' })).toBeDisabled();
  });

  it('blocks a guess offline', async () => {
    await renderApp({ route: ['CodeGame'] });
    await typeDigits('7305');

    await setNetworkConnected(false);

    expect(screen.getByRole('button', { name: 'Submit guess' })).toBeDisabled();
  });

  it('reuses the idempotency key of an unresolved guess after a restart', async () => {
    const { server, services } = await renderApp({
      route: ['CodeGame'],
      responses: { 'POST /rounds/{id}/guesses': new Refusal('SERVICE_UNAVAILABLE', 503) },
    });
    await submitGuess('7305');

    await restartApp(services, ['CodeGame']);
    await submitGuess('7305');

    const [firstKey, secondKey] = server
      .listRequests('POST /rounds/{id}/guesses')
      .map(({ headers }) => headers.get('Idempotency-Key'));
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  it('shows that another guest won when the guess is refused', async () => {
    const { server } = await renderApp({ route: ['CodeGame'] });
    await typeDigits('7305');
    server.setResponses({
      'POST /rounds/{id}/guesses': new Refusal('ROUND_CLOSED'),
      'GET /rounds/active': { round: { ...openRound, status: 'cracked' } },
    });

    await press('Submit guess');

    expect(await screen.findByText('Someone was faster')).toBeOnTheScreen();
  });
});
