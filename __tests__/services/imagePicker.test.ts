import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { expoImagePicker, ImageTooLargeError } from '../../src/services/imagePicker';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const IMAGE = { uri: 'file:///picked/a.jpg' };

const mockFile = { size: 0 };
const mockImage = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/converted.jpg' })),
};
const mockContext = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => mockImage };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

function mockPickedUris(uris: string[] | null) {
  const result = { canceled: uris === null, assets: uris?.map((uri) => ({ uri })) ?? null };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result as ImagePickerResult);
}

beforeEach(() => {
  Object.assign(mockImage, { width: 800, height: 600 });
  mockFile.size = MAX_UPLOAD_BYTES;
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
    mockPickedUris(['a', 'b', 'c']);

    expect(await expoImagePicker.pickImages(2)).toEqual([{ uri: 'a' }, { uri: 'b' }]);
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
    expect(await expoImagePicker.prepareUpload(IMAGE)).toEqual({
      uri: 'file:///cache/converted.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  test('a file one byte over the limit is refused', async () => {
    mockFile.size = MAX_UPLOAD_BYTES + 1;

    await expect(expoImagePicker.prepareUpload(IMAGE)).rejects.toThrow(ImageTooLargeError);
  });
});
