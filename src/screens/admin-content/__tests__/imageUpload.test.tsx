import { act, screen } from '@testing-library/react-native';

import { getUser } from '@dev/fake-server/fixtures';
import { uploadedImage } from '@test/FakeImageService';
import { press, renderApp, typeText } from '@test/renderApp';

async function startUpload() {
  const { server, services } = await renderApp({ user: 'admin', route: ['DjEditor'] });
  await typeText('Name', 'Ilka Varnay');
  await press('Choose image');
  const { uploads } = services.imageService;
  const listSavedBodies = () => server.listRequests('POST /admin/djs').map(({ body }) => body);
  return { upload: uploads[0]!, uploads, listSavedBodies };
}

describe('image upload', () => {
  it('carries the bearer token', async () => {
    const { upload } = await startUpload();

    expect(upload.headers).toEqual({ Authorization: `Bearer ${getUser('admin').id}` });
  });

  it('shows its progress', async () => {
    const { upload } = await startUpload();

    await act(async () => upload.onProgress(0.4));

    expect(screen.getByText('Uploading… 40%')).toBeOnTheScreen();
  });

  it('delays a save until the image is stored', async () => {
    const { upload, listSavedBodies } = await startUpload();

    await press('Save');
    await act(async () => upload.respond(201, uploadedImage));

    await screen.findByText('Saved');
    expect(listSavedBodies()).toMatchObject([{ photoId: uploadedImage.id }]);
  });

  it('drops a delayed save when the image is refused', async () => {
    const { upload, listSavedBodies } = await startUpload();

    await press('Save');
    await act(async () => upload.respond(400, { code: 'IMAGE_CORRUPT', message: '' }));

    expect(screen.getByText('That image is damaged. Choose another one.')).toBeOnTheScreen();
    expect(listSavedBodies()).toEqual([]);
  });

  it('can be retried after a lost connection', async () => {
    const { upload, uploads, listSavedBodies } = await startUpload();
    await act(async () => upload.loseConnection());

    await press('Retry upload');
    await act(async () => uploads[1]!.respond(201, uploadedImage));
    await press('Save');

    await screen.findByText('Saved');
    expect(listSavedBodies()).toMatchObject([{ photoId: uploadedImage.id }]);
  });

  it('is aborted when the image is removed', async () => {
    const { upload } = await startUpload();

    await press('Remove');

    expect(upload.signal.aborted).toBe(true);
  });

  it('signs out when the token is revoked', async () => {
    const { upload } = await startUpload();

    await act(async () => upload.respond(401, { code: 'UNAUTHENTICATED', message: '' }));

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  it('explains an image that cannot be converted', async () => {
    const { services } = await renderApp({ user: 'admin', route: ['DjEditor'] });
    services.imageService.pickImage.mockRejectedValue(new Error('decoding failed'));

    await press('Choose image');

    expect(await screen.findByText(/That image couldn’t be opened/)).toBeOnTheScreen();
  });
});
