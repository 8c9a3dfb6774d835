import { screen, waitFor } from '@testing-library/react-native';

import { ImageTooLargeError } from '../../../src/services/imagePicker';
import { createFakeServices } from '../../../test/fakeServices';
import { buildEvent } from '../../../test/fixtures/events';
import { buildUploadedPhoto, OPEN_UPLOAD_WINDOW } from '../../../test/fixtures/photos';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../../test/server';

const UPLOAD_ROUTE = 'POST /events/:id/photos';

interface UploadBody {
  file: { uri: string };
  uploadId: string;
}

const getUploadBodies = () => server.getBodies(UPLOAD_ROUTE) as UploadBody[];

function acceptUploads({ failingUri = '' } = {}) {
  server.on(UPLOAD_ROUTE, ({ body }) => {
    const { file, uploadId } = body as UploadBody;
    return file.uri === failingUri ? NETWORK_FAILURE : buildUploadedPhoto(uploadId);
  });
}

async function addPhotos(uris: string[], services = createFakeServices()) {
  services.imagePicker.pickImages.mockResolvedValue(uris.map((uri) => ({ uri })));
  await renderScreen('EventDetail', { eventId: 'event-1' }, { services });
  await pressButton(/Gallery/);
  await pressButton('Add photos');
  return { services };
}

beforeEach(() => {
  server.on('GET /events/:id', buildEvent({ id: 'event-1', ...OPEN_UPLOAD_WINDOW }));
  server.on('GET /events/:id/photos', { items: [], nextCursor: null });
  acceptUploads();
});

test('the picker allows 10 images', async () => {
  const { services } = await addPhotos([]);

  expect(services.imagePicker.pickImages).toHaveBeenCalledWith(10);
});

test('the file is sent in the form that React Native streams from disk', async () => {
  await addPhotos(['file:///a']);
  await screen.findByText(/added/);

  expect(getUploadBodies()).toEqual([
    {
      file: { uri: 'file:///a', name: 'photo.jpg', type: 'image/jpeg' },
      uploadId: expect.any(String),
    },
  ]);
});

test('a finished batch reports its photos and points', async () => {
  await addPhotos(['file:///a', 'file:///b']);

  expect(await screen.findByText('2 photos added · +4 points')).toBeOnTheScreen();
});

test('each unfinished photo shows its own progress', async () => {
  server.hold(UPLOAD_ROUTE);

  await addPhotos(['file:///a', 'file:///b']);

  expect(await screen.findAllByRole('progressbar', { name: 'Uploading photo' })).toHaveLength(2);
});

test('an uploaded photo is shown before the gallery is refetched', async () => {
  const releaseUpload = server.hold(UPLOAD_ROUTE);
  await addPhotos(['file:///a']);
  server.hold('GET /events/:id/photos');

  releaseUpload(buildUploadedPhoto('photo-1'));

  expect(await screen.findByLabelText('Photo by Alex Moreno')).toBeOnTheScreen();
});

test('one failure does not stop the other uploads', async () => {
  acceptUploads({ failingUri: 'file:///a' });

  await addPhotos(['file:///a', 'file:///b', 'file:///c']);

  expect(
    await screen.findByText("2 photos added · +4 points · 1 photo didn't upload"),
  ).toBeOnTheScreen();
});

test('a retry sends the same uploadId', async () => {
  acceptUploads({ failingUri: 'file:///a' });
  await addPhotos(['file:///a']);
  await screen.findByLabelText('Retry photo');
  acceptUploads();

  await pressButton('Retry photo');
  await screen.findByText('1 photo added · +2 points');

  const [firstBody, secondBody] = getUploadBodies();
  expect(secondBody).toEqual(firstBody);
});

test('a failed photo can be discarded', async () => {
  acceptUploads({ failingUri: 'file:///a' });
  await addPhotos(['file:///a']);
  await screen.findByLabelText('Retry photo');

  await pressButton('Discard photo');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('a refusal is explained', async () => {
  server.on(UPLOAD_ROUTE, createErrorReply(409, 'photo_limit_reached'));

  await addPhotos(['file:///a']);

  expect(await screen.findByText('You can add up to 100 photos to an event.')).toBeOnTheScreen();
});

test.each([
  { error: new ImageTooLargeError(11_000_000), message: 'A photo can be at most 10 MB.' },
  { error: new Error('Decoding failed'), message: "This file couldn't be read as a photo." },
])('$error.name during conversion is explained', async ({ error, message }) => {
  const services = createFakeServices();
  services.imagePicker.prepareUpload.mockRejectedValue(error);

  await addPhotos(['file:///a'], services);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a failure after leaving the gallery can be retried from its toast', async () => {
  const releaseUpload = server.hold(UPLOAD_ROUTE);
  await addPhotos(['file:///a']);
  await pressButton('Back');
  releaseUpload(NETWORK_FAILURE);
  await screen.findByText("1 photo didn't upload");
  acceptUploads();

  await pressButton('Retry');

  expect(await screen.findByText('1 photo added · +2 points')).toBeOnTheScreen();
});

test('queued photos are not prepared after the session ends', async () => {
  server.on(UPLOAD_ROUTE, createErrorReply(401, 'unauthenticated'));
  const services = createFakeServices();

  await addPhotos(['file:///a', 'file:///b', 'file:///c'], services);
  await waitFor(() => expect(screen.queryByText('Gallery')).not.toBeOnTheScreen());

  expect(services.imagePicker.prepareUpload).not.toHaveBeenCalledWith({ uri: 'file:///c' });
});

describe('files on the device', () => {
  const CONVERTED_FILE = { uri: 'file:///converted', name: 'photo.jpg', type: 'image/jpeg' };

  async function addConvertedPhoto() {
    const services = createFakeServices();
    const { prepareUpload, deleteFile } = services.imagePicker;
    prepareUpload.mockResolvedValue(CONVERTED_FILE);
    await addPhotos(['file:///picked'], services);
    return { listDeletedFiles: () => deleteFile.mock.calls.map(([file]) => file) };
  }

  test('an upload deletes the converted and the picked file', async () => {
    const { listDeletedFiles } = await addConvertedPhoto();

    await screen.findByText(/added/);

    expect(listDeletedFiles()).toEqual([CONVERTED_FILE, { uri: 'file:///picked' }]);
  });

  test('a failed upload keeps only the picked file, for its retry', async () => {
    server.on(UPLOAD_ROUTE, NETWORK_FAILURE);
    const { listDeletedFiles } = await addConvertedPhoto();

    await screen.findByLabelText('Retry photo');

    expect(listDeletedFiles()).toEqual([CONVERTED_FILE]);
  });

  test('discarding a photo deletes the picked file', async () => {
    server.on(UPLOAD_ROUTE, NETWORK_FAILURE);
    const { listDeletedFiles } = await addConvertedPhoto();
    await screen.findByLabelText('Retry photo');

    await pressButton('Discard photo');

    expect(listDeletedFiles()).toContainEqual({ uri: 'file:///picked' });
  });
});
