import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press, renderApp, typeText } from '@test/renderApp';

describe('the FAQ', () => {
  it('shows an answer when its question is tapped', async () => {
    await renderApp({ route: ['Faq'] });

    await press('Can I give my ticket to a friend?');

    expect(screen.getByText(/tap Share/)).toBeOnTheScreen();
  });

  it('shows only the selected category', async () => {
    await renderApp({ route: ['Faq'] });

    await press('Paying', 'radio');

    expect(screen.queryByText('Can I give my ticket to a friend?')).toBeNull();
    expect(screen.getByText('Where can I spend my balance?')).toBeOnTheScreen();
  });

  it('searches every category for words in any order', async () => {
    await renderApp({ route: ['Faq'] });
    await press('Entry', 'radio');

    await typeText('Search questions', 'CAFE balance');

    expect(screen.getByText(/rooftop café/)).toBeOnTheScreen();
  });
});

describe('Club info', () => {
  it('opens the address of the selected venue in the maps app', async () => {
    const { services } = await renderApp({ route: ['ClubInfo'] });

    await press('Perch Rooftop', 'radio');
    await press(/Open in maps$/);

    const expectedPrefix = Platform.OS === 'ios' ? 'maps://' : 'geo:0,0';
    expect(services.system.openUrl).toHaveBeenCalledWith(
      `${expectedPrefix}?q=Turmallee%204%2C%2010245%20Berlin`,
    );
  });

  it('says when no app can make a call', async () => {
    const { services } = await renderApp({ route: ['ClubInfo'] });
    services.system.openUrl.mockRejectedValue(new Error('no handler for the URL scheme'));

    await press(/Call us$/);

    expect(await screen.findByText('No app on this phone can make calls.')).toBeOnTheScreen();
  });
});
