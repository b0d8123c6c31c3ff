import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { QrCountdown } from '@/components/ui/QrCode';
import { MINUTE_MS } from '@/utils/time';
import { getUser } from '@dev/fake-server/fixtures';
import { posts } from '@dev/fake-server/responses/club';
import { renderApp, restartApp } from '@test/renderApp';

afterEach(() => jest.useRealTimers());

describe('rendering', () => {
  it('mounts only a window of a list of 1,000 rows', async () => {
    const items = Array.from({ length: 1000 }, (_, index) => ({
      ...posts[1]!,
      id: `post-${index}`,
      title: `Post ${index}`,
    }));

    await renderApp({ responses: { 'GET /posts': { items } } });

    const rows = await screen.findAllByText(/^Post \d+$/);
    expect(rows.length).toBeLessThan(50);
  });

  it('shows a cached screen while its request never answers', async () => {
    const { services } = await renderApp();
    const cacheKey = `account:${getUser('guest').id}:query-cache`;
    const { title } = posts[0]!;
    await waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).toContain(title));
    const requestedUrls: string[] = [];
    services.fetch = (url) => new Promise(() => requestedUrls.push(url));
    // The cache is stale a minute later, so the restart sends the request.
    jest.useFakeTimers({ now: Date.now() + MINUTE_MS });

    await restartApp(services);

    expect(await screen.findByText(title, {}, { timeout: 1000 })).toBeOnTheScreen();
    await waitFor(() => expect(requestedUrls).toContainEqual(expect.stringContaining('/posts')));
  });

  it('re-renders only the countdown on its tick', async () => {
    // The start of a minute keeps the code's rotation out of the test.
    jest.useFakeTimers({ now: Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS });
    await renderApp({ route: ['CheckIn'] });
    await screen.findByText('New code in 25 s');
    const countdown = screen.UNSAFE_getByType(QrCountdown);
    const countdownNodes = new Set(countdown.findAll((node) => node !== countdown));
    const otherNodes = screen.root.findAll((node) => !countdownNodes.has(node));
    // A component that renders passes new props objects to its children.
    const previousProps = otherNodes.map(({ props }) => props);

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('New code in 24 s')).toBeOnTheScreen();
    const rerenderedNodes = otherNodes.filter(({ props }, index) => props !== previousProps[index]);
    expect(rerenderedNodes.length).toBe(0);
  });
});
