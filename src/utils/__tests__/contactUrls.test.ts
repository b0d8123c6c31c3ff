import { createMailUrl, createPhoneUrl } from '../contactUrls';

describe('createPhoneUrl', () => {
  it.each([
    ['+49 30 23125 100', 'tel:+493023125100'],
    ['+49 (0)30 23125-100', 'tel:+493023125100'],
    ['(030) 23125/100', 'tel:03023125100'],
  ])('converts %s to %s', (phone, expectedUrl) => {
    expect(createPhoneUrl(phone)).toBe(expectedUrl);
  });
});

describe('createMailUrl', () => {
  it('escapes characters that have a meaning in a URL', () => {
    expect(createMailUrl('r&b?@example.com')).toBe('mailto:r%26b%3F@example.com');
  });
});
