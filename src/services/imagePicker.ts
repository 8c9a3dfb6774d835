import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PickedImage {
  uri: string;
}

/** The file part of a multipart body. React Native's FormData streams `{uri, name, type}` from disk. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

export interface ImagePicker {
  /** Opens the system picker. Resolves to copies of the images, or to none when it is cancelled. */
  pickImages(maxCount: number): Promise<PickedImage[]>;
  /** Resizes and converts to JPEG. Rejects with `ImageTooLargeError`, or a decoder error. */
  prepareUpload(image: PickedImage): Promise<UploadFile>;
  /** Deletes a file that `pickImages` or `prepareUpload` wrote. Never throws. */
  deleteFile(file: PickedImage | UploadFile): void;
  /** Deletes every file that `pickImages` and `prepareUpload` wrote. Never throws. */
  deleteAllFiles(): void;
}

const MAX_EDGE_PIXELS = 2048;
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const JPEG_QUALITY = 0.85;
/** Where expo-image-picker and expo-image-manipulator write, in the cache directory. */
const OUTPUT_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export class ImageTooLargeError extends Error {
  constructor(byteCount: number) {
    super(`Image size of ${byteCount} bytes exceeds the limit of ${MAX_UPLOAD_BYTES} bytes`);
    this.name = 'ImageTooLargeError';
  }
}

function deleteEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // The entry is already absent, or `deleteAllFiles` deletes it at the next launch.
  }
}

function deleteFile(file: PickedImage | UploadFile): void {
  if ('uri' in file) deleteEntry(new File(file.uri));
}

function deleteAllFiles(): void {
  for (const name of OUTPUT_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
}

async function pickImages(maxCount: number): Promise<PickedImage[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  const images = (result.assets ?? []).map(({ uri }) => ({ uri }));
  // Android's fallback document picker ignores selectionLimit.
  images.slice(maxCount).forEach(deleteFile);
  return images.slice(0, maxCount);
}

/** Returns the URI of an upright JPEG copy whose long edge is at most `MAX_EDGE_PIXELS`. */
export async function convertToJpeg({ uri }: PickedImage): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be 0 or ignore EXIF orientation, so measure the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  resized.release();
  context.release();
  return jpeg.uri;
}

async function prepareUpload(image: PickedImage): Promise<UploadFile> {
  const uri = await convertToJpeg(image);
  const byteCount = new File(uri).size;
  if (byteCount > MAX_UPLOAD_BYTES) {
    deleteFile({ uri });
    throw new ImageTooLargeError(byteCount);
  }
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

export const expoImagePicker: ImagePicker = {
  pickImages,
  prepareUpload,
  deleteFile,
  deleteAllFiles,
};
