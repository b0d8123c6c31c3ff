import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/utils/time';
import { createInstant, tonightEvent } from '@dev/fake-server/fixtures';
import { createEventDetail } from '@dev/fake-server/responses/club';
import { press, renderApp, setNetworkConnected } from '@test/renderApp';

describe('the DJ program', () => {
  it('tells screen readers the floor, times and state of each set', async () => {
    const detail = createEventDetail({ ...tonightEvent, startsAt: createInstant(-3.5 * HOUR_MS) });

    await renderApp({ route: ['DjProgram'], responses: { 'GET /events/{id}': detail } });

    expect(
      await screen.findByRole('button', { name: /^Ilka Varnay, Main Floor, .+ to .+, Finished$/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Nuvia Kess, The Nest, .+ to .+, Playing$/ }),
    ).toBeOnTheScreen();
  });

  it('changes to the event that is picked', async () => {
    await renderApp({ route: ['DjProgram'] });

    await press(/^Change event: Slow Eclipse/);
    await press(/^Apricot Dusk/, 'radio');

    expect(
      await screen.findByRole('button', { name: /^Change event: Apricot Dusk/ }),
    ).toBeOnTheScreen();
  });

  it('says when an event has no sets', async () => {
    const detail = { ...createEventDetail(tonightEvent), slots: [] };

    await renderApp({ route: ['DjProgram'], responses: { 'GET /events/{id}': detail } });

    expect(await screen.findByText('Set times aren’t out yet')).toBeOnTheScreen();
  });
});

describe('a DJ profile', () => {
  it('shows the biography from the cached list offline', async () => {
    await renderApp({ route: ['DjList'] });
    await screen.findByText('Nuvia Kess');
    await setNetworkConnected(false);

    await press(/^Nuvia Kess/);

    expect(await screen.findByText(/cloakroom counter/)).toBeOnTheScreen();
  });
});
