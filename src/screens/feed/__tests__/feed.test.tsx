import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { posts } from '@dev/fake-server/responses/club';
import { press, renderApp, setNetworkConnected } from '@test/renderApp';

describe('the feed', () => {
  it('says when there are no posts', async () => {
    await renderApp({ responses: { 'GET /posts': { items: [] } } });

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });

  it('opens Check-in from the Tonight card', async () => {
    await renderApp();

    await press(/^Check in, Slow Eclipse/);

    expect(await screen.findByRole('heading', { name: 'Check-in' })).toBeOnTheScreen();
  });

  it('leads to a ticket that a friend has sent', async () => {
    await renderApp();

    await press(/^Jonas Weber sent you a ticket/);

    expect(await screen.findByRole('button', { name: 'Accept: Apricot Dusk' })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderApp({
      responses: {
        'GET /posts': ({ query }) =>
          query.cursor
            ? { items: posts.slice(1) }
            : { items: posts.slice(0, 1), nextCursor: 'page-2' },
      },
    });
    const firstPost = await screen.findByText('The roof is open again');

    await act(async () => fireEvent(firstPost, 'endReached'));

    expect(await screen.findByText('A new sound system')).toBeOnTheScreen();
  });

  it('shows a new post after a pull to refresh', async () => {
    const { server } = await renderApp({ responses: { 'GET /posts': { items: posts.slice(1) } } });
    await screen.findByText('A new sound system');
    server.setResponses({ 'GET /posts': { items: posts } });

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await screen.findByText('The roof is open again')).toBeOnTheScreen();
  });

  it('opens a full post offline', async () => {
    await renderApp();
    await screen.findByText('A new sound system');
    await setNetworkConnected(false);

    await press(/^A new sound system/);

    expect(await screen.findByRole('heading', { name: 'A new sound system' })).toBeOnTheScreen();
  });
});
