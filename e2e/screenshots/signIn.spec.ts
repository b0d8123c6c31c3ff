import { test } from '../support/fixtures';

test('sign-in', async ({ server, openPhone }) => {
  const phone = await openPhone(null);
  await phone.type('E-mail', 'mara@example.com');
  await phone.saveScreenshot('sign-in');

  await phone.tap('Send me a code');
  await phone.type('Sign-in code', '000000');
  await phone.expectText(/That code is wrong/);
  await phone.type('Sign-in code', '24');
  await phone.saveScreenshot('sign-in-code-error');

  await phone.type('Sign-in code', await server.readOtpCode('mara@example.com'));
  await phone.type('Name', 'Mara Lindqvist');
  await phone.saveScreenshot('profile-setup');

  await phone.pickDate('Date of birth', '1999-03-14');
  await phone.tap('Continue');
  await phone.saveScreenshot('profile-setup-confirm');
});

test('sign-in at 320 dp in the light theme', async ({ openPhone }) => {
  const phone = await openPhone(null, { width: 320, appearance: 'light' });
  await phone.tap('Send me a code');
  await phone.saveScreenshot('sign-in-small-light-error');
});

test('sign-in at double font scale', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.type('E-mail', 'mara@example.com');
  await phone.enlargeText();
  await phone.saveScreenshot('sign-in-large-text');

  await phone.tap('Send me a code');
  await phone.type('Sign-in code', '24');
  await phone.enlargeText();
  await phone.saveScreenshot('sign-in-code-large-text');
});
