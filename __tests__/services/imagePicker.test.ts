import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { expoImagePicker, ImageTooLargeError } from '../../src/services/imagePicker';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const IMAGE = { uri: 'file:///picked/a.jpg' };

const CONVERTED_PATH = 'ImageManipulator/converted.jpg';

const mockImage = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: jest.fn(),
};
const mockContext = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => mockImage };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

function mockPickedUris(uris: string[] | null) {
  const result = { canceled: uris === null, assets: uris?.map((uri) => ({ uri })) ?? null };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result as ImagePickerResult);
}

/** Writes to jest-expo's in-memory file system. */
function createCacheFile(path: string, byteCount = 1): File {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ idempotent: true });
  file.create({ overwrite: true });
  file.write(new Uint8Array(byteCount));
  return file;
}

function mockConvertedFile(byteCount: number): File {
  const file = createCacheFile(CONVERTED_PATH, byteCount);
  mockImage.saveAsync.mockResolvedValue({ uri: file.uri });
  return file;
}

beforeEach(() => {
  Object.assign(mockImage, { width: 800, height: 600 });
  mockConvertedFile(1);
});

describe('pickImages', () => {
  test.each([
    [1, false],
    [10, true],
  ])('maxCount %i sets multiple selection to %s', async (maxCount, allowsMultipleSelection) => {
    mockPickedUris([]);

    await expoImagePicker.pickImages(maxCount);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection,
      selectionLimit: maxCount,
    });
  });

  test('cancelling gives no images', async () => {
    mockPickedUris(null);

    expect(await expoImagePicker.pickImages(10)).toEqual([]);
  });

  test('images beyond maxCount are dropped', async () => {
    mockPickedUris(['file:///a', 'file:///b', 'file:///c']);

    expect(await expoImagePicker.pickImages(2)).toEqual([
      { uri: 'file:///a' },
      { uri: 'file:///b' },
    ]);
  });

  test('the copies of dropped images are deleted', async () => {
    const files = ['ImagePicker/a.jpg', 'ImagePicker/b.jpg'].map((path) => createCacheFile(path));
    mockPickedUris(files.map(({ uri }) => uri));

    await expoImagePicker.pickImages(1);

    expect(files.map(({ exists }) => exists)).toEqual([true, false]);
  });
});

describe('prepareUpload', () => {
  test.each([
    [4032, 3024, { width: 2048 }],
    [3024, 4032, { height: 2048 }],
  ])('a decoded image of %i by %i is resized to %j', async (width, height, expectedSize) => {
    Object.assign(mockImage, { width, height });

    await expoImagePicker.prepareUpload(IMAGE);

    expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
  });

  test('an image within the limit keeps its size', async () => {
    Object.assign(mockImage, { width: 2048, height: 1536 });

    await expoImagePicker.prepareUpload(IMAGE);

    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  test('a file named .jpg is converted too, because it may hold HEIC', async () => {
    await expoImagePicker.prepareUpload(IMAGE);

    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  });

  test("the result is the part that React Native's FormData takes", async () => {
    const { uri } = mockConvertedFile(MAX_UPLOAD_BYTES);

    expect(await expoImagePicker.prepareUpload(IMAGE)).toEqual({
      uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  test('a file one byte over the limit is refused', async () => {
    mockConvertedFile(MAX_UPLOAD_BYTES + 1);

    await expect(expoImagePicker.prepareUpload(IMAGE)).rejects.toThrow(ImageTooLargeError);
  });

  test('a refused file is deleted', async () => {
    const file = mockConvertedFile(MAX_UPLOAD_BYTES + 1);

    await expoImagePicker.prepareUpload(IMAGE).catch(() => undefined);

    expect(file.exists).toBe(false);
  });
});

describe('deleteFile', () => {
  test('deletes that file only', () => {
    const files = ['ImagePicker/a.jpg', 'ImagePicker/b.jpg'].map((path) => createCacheFile(path));

    expoImagePicker.deleteFile({ uri: files[0]!.uri });

    expect(files.map(({ exists }) => exists)).toEqual([false, true]);
  });

  test('ignores a file that the system has removed', () => {
    const { uri } = new File(Paths.cache, 'absent.jpg');

    expect(() => expoImagePicker.deleteFile({ uri })).not.toThrow();
  });
});

describe('deleteAllFiles', () => {
  test('deletes the picked and the converted images, and no other cached file', () => {
    const paths = ['ImagePicker/a.heic', CONVERTED_PATH, 'fonts/Inter.ttf'];
    const files = paths.map((path) => createCacheFile(path));

    expoImagePicker.deleteAllFiles();

    expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
  });

  test('continues after a directory that does not exist', () => {
    createCacheFile('ImagePicker/a.heic');
    new Directory(Paths.cache, 'ImagePicker').delete();
    const file = createCacheFile(CONVERTED_PATH);

    expoImagePicker.deleteAllFiles();

    expect(file.exists).toBe(false);
  });
});
