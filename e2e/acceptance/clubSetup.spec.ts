import { openAdminHome, saveEditor } from '../support/admin';
import { expect, test } from '../support/fixtures';

test('acceptance 1: a guest sees the event that an admin creates in an empty database', async ({
  server,
  openPhone,
}) => {
  const guest = await openPhone(await server.createAccount('guest'));
  await guest.tap('Events', 'tab');
  const admin = await openPhone(await server.createAccount('admin'));

  await openAdminHome(admin);
  await admin.tap('Venues');
  await admin.tap('New venue');
  await saveEditor(admin, { Name: 'Nightjar Club', Address: 'Kesselgasse 12, Berlin' });
  await admin.tap('Back');
  await admin.tap('Events');
  await admin.tap('New event');
  await saveEditor(admin, { Title: 'Slow Eclipse' }, 'Save as draft');
  await admin.tap('New ticket type');
  await saveEditor(admin, { Name: 'General admission', Price: '18', Stock: '300' });
  await admin.tap('Publish');
  await admin.expectText('Published');

  await expect(async () => {
    await guest.start();
    await guest.tap('Events', 'tab');
    await expect(guest.findControl(/^Slow Eclipse, .*Nightjar Club, €18\.00/)).toBeVisible({
      timeout: 3000,
    });
  }).toPass({ timeout: 30_000 }); // A restart reuses a stored list for as long as that is fresh.
});
