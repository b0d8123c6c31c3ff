import { parseDeepLink } from '../deepLink';

it.each([
  ['nightjar://events/a-1', { type: 'event', id: 'a-1' }],
  ['nightjar://events/a-1/?source=mail', { type: 'event', id: 'a-1' }],
  ['nightjar://tickets/b-2', { type: 'ticket', id: 'b-2' }],
  ['nightjar://transfers', { type: 'transfers' }],
  ['exp://localhost:8081/--/events/a-1', { type: 'event', id: 'a-1' }],
])('reads %s', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});

it.each(['nightjar://', 'nightjar://events/', 'nightjar://admin', 'nightjar://events/a-1/edit'])(
  'ignores %s',
  (url) => expect(parseDeepLink(url)).toBeUndefined(),
);
