import AsyncStorage from '@react-native-async-storage/async-storage';

/** Increment, and migrate in `readDrafts`, when `NoteDraft` changes shape. */
const FORMAT_VERSION = 1;

/** `unsaved`, `memberMissing` and `invalid` are the server's reasons for refusing a draft. */
export type DraftStatus = 'pending' | 'conflict' | 'unsaved' | 'memberMissing' | 'invalid';

/** The latest text of one note, until the server acknowledges it. */
export interface NoteDraft {
  /** The saved person whom the note is about. */
  memberId: string;
  text: string;
  /** The server's version of the note that `text` was edited from. */
  baseVersion: number;
  /** The text of a request that has no response yet. The server may have stored it. */
  sentText: string | null;
  status: DraftStatus;
}

const getStorageKey = (ownerId: string) => `noteQueue/${ownerId}`;
const getBackupKey = (ownerId: string) => `noteQueueBackup/${ownerId}`;

function parseDrafts(json: string): NoteDraft[] {
  const { version, drafts } = JSON.parse(json) as { version: number; drafts: NoteDraft[] };
  if (version !== FORMAT_VERSION) throw new Error(`Unknown note queue version: ${version}`);
  return drafts;
}

/** An unreadable value is copied to a backup key, because the next write replaces it. */
export async function readDrafts(ownerId: string): Promise<NoteDraft[]> {
  const json = await AsyncStorage.getItem(getStorageKey(ownerId));
  if (json === null) return [];
  try {
    return parseDrafts(json);
  } catch {
    await AsyncStorage.setItem(getBackupKey(ownerId), json);
    return [];
  }
}

export function writeDrafts(ownerId: string, drafts: NoteDraft[]): Promise<void> {
  const key = getStorageKey(ownerId);
  if (drafts.length === 0) return AsyncStorage.removeItem(key);
  return AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, drafts }));
}

export function deleteDrafts(ownerId: string): Promise<void> {
  return AsyncStorage.multiRemove([getStorageKey(ownerId), getBackupKey(ownerId)]);
}
