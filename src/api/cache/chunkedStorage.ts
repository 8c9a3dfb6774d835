import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '../../utils/serialQueue';

// Android cannot read a value over 2 MB. A code unit takes at most 3 bytes, and the optional low
// surrogate keeps a pair in one chunk.
const CHUNK_PATTERN = /[^]{1,100000}[\udc00-\udfff]?/g;

const getChunkKey = (key: string, index: number) => `${key}/${index}`;

async function listChunkKeys(key: string): Promise<string[]> {
  const storedKeys = await AsyncStorage.getAllKeys();
  return storedKeys.filter((storedKey) => storedKey.startsWith(`${key}/`));
}

async function readChunks(key: string): Promise<string | null> {
  const chunkCount = Number(await AsyncStorage.getItem(getChunkKey(key, 0)));
  if (chunkCount === 0) return null;
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index + 1));
  const entries = await AsyncStorage.multiGet(chunkKeys);
  return entries.map(([, chunk]) => chunk).join('');
}

async function writeChunks(key: string, value: string): Promise<void> {
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  const entries = [String(chunks.length), ...chunks].map((chunk, index): [string, string] => [
    getChunkKey(key, index),
    chunk,
  ]);
  await AsyncStorage.multiSet(entries);
  await removeChunks(
    key,
    entries.map(([chunkKey]) => chunkKey),
  );
}

async function removeChunks(key: string, retainedKeys: string[] = []): Promise<void> {
  const staleKeys = (await listChunkKeys(key)).filter(
    (chunkKey) => !retainedKeys.includes(chunkKey),
  );
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

const enqueue = createSerialQueue();

/** Splits a value across AsyncStorage keys: `key/0` holds the chunk count, `key/1` the first chunk. */
export const chunkedStorage = {
  getItem: (key: string) => enqueue(() => readChunks(key)),
  setItem: (key: string, value: string) => enqueue(() => writeChunks(key, value)),
  removeItem: (key: string) => enqueue(() => removeChunks(key)),
};
