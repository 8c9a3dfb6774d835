import { uploadProfilePhoto } from '../../src/api/generated';
import { createUploadOptions } from '../../src/api/multipart';
import { buildMe } from '../../test/fixtures/me';
import { server } from '../../test/server';

test('an upload times out after two minutes, not the default 15 seconds', async () => {
  server.on('PUT /me/photo', buildMe());
  const file = { uri: 'file:///a', name: 'photo.jpg', type: 'image/jpeg' };

  const { config } = await uploadProfilePhoto(createUploadOptions({ file }));

  expect(config.timeout).toBe(120_000);
});
