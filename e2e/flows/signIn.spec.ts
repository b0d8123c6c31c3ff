import { expect, test } from '../support/fixtures';

test('sign-in: a new guest signs in by e-mailed code and sets up a profile', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(null);

  await phone.type('E-mail', 'Guest@Example.com ');
  await phone.tap('Send me a code');
  await phone.expectText('Check your inbox.');
  await phone.type('Sign-in code', await server.readOtpCode('guest@example.com'));
  await phone.type('Name', 'Mara Lindqvist');
  await phone.pickDate('Date of birth', '1999-03-14');
  await phone.tap('Continue');
  await phone.tap('Yes, that’s right');

  await expect(phone.findControl('Wallet', 'tab')).toBeVisible();
});

test('sign-in: a test login of the dev entry opens its role’s tabs', async ({
  server,
  openPhone,
}) => {
  await server.createAccount('door', { email: 'henrik@example.com' });
  const phone = await openPhone(null);

  await phone.tap('Test logins');
  await phone.tap(/^Door/);

  await expect(phone.findControl('Staff', 'tab')).toBeVisible();
});
