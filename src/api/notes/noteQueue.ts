import { deleteDrafts, readDrafts, writeDrafts, type NoteDraft } from './noteStorage';

interface NoteQueueState {
  /** At most one per person, in the order of their first edit. */
  drafts: NoteDraft[];
  isLoaded: boolean;
  /** The latest storage operation failed, so `drafts` would not survive a restart. */
  hasStorageError: boolean;
}

/** A note that was edited while its stored draft was unreadable keeps both texts. */
function mergeDrafts(storedDrafts: NoteDraft[], newDrafts: NoteDraft[]): NoteDraft[] {
  const draftsByMemberId = new Map(storedDrafts.map((draft) => [draft.memberId, draft]));
  for (const draft of newDrafts) {
    const stored = draftsByMemberId.get(draft.memberId);
    const merged = stored ? { ...stored, text: `${stored.text}\n\n${draft.text}` } : draft;
    draftsByMemberId.set(draft.memberId, merged);
  }
  return [...draftsByMemberId.values()];
}

/** Holds one member's unacknowledged note edits, and writes every change to storage at once. */
export class NoteQueue {
  private state: NoteQueueState = { drafts: [], isLoaded: false, hasStorageError: false };
  private readonly listeners = new Set<() => void>();
  /** Until this is true, a write would replace drafts that exist only in storage. */
  private hasReadStorage = false;
  private isCleared = false;
  /** Resolves after the first attempt to read the stored drafts. Edit no draft before then. */
  readonly loading: Promise<void>;

  constructor(private readonly ownerId: string) {
    this.loading = this.loadDrafts().then(
      () => this.setState({ isLoaded: true }),
      () => this.setState({ isLoaded: true, hasStorageError: true }),
    );
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState = (): NoteQueueState => this.state;

  getDraft(memberId: string): NoteDraft | undefined {
    return this.state.drafts.find((draft) => draft.memberId === memberId);
  }

  /** `baseVersion` applies to a new draft only; an existing one keeps the version it started from. */
  editDraft(memberId: string, text: string, baseVersion: number): void {
    const draft = this.getDraft(memberId);
    if (draft) {
      const status = draft.status === 'invalid' ? 'pending' : draft.status;
      this.updateDraft(memberId, { text, status });
    } else {
      const newDraft: NoteDraft = {
        memberId,
        text,
        baseVersion,
        sentText: null,
        status: 'pending',
      };
      this.setDrafts([...this.state.drafts, newDraft]);
    }
  }

  /** Does nothing when the person has no draft. */
  updateDraft(memberId: string, changes: Partial<NoteDraft>): void {
    this.setDrafts(
      this.state.drafts.map((draft) =>
        draft.memberId === memberId ? { ...draft, ...changes } : draft,
      ),
    );
  }

  /** Records that the server holds `text` at `version`. Text typed since then stays queued. */
  acknowledgeDraft(memberId: string, text: string, version: number): void {
    if (this.getDraft(memberId)?.text === text) this.discardDraft(memberId);
    else this.updateDraft(memberId, { baseVersion: version, sentText: null });
  }

  discardDraft(memberId: string): void {
    this.setDrafts(this.state.drafts.filter((draft) => draft.memberId !== memberId));
  }

  /** Repeats a storage operation that failed. Never rejects. */
  async retryStorage(): Promise<void> {
    if (this.state.hasStorageError) await this.storeDrafts();
  }

  /** Later edits are ignored, because a response can arrive after the member has signed out. */
  async clear(): Promise<void> {
    this.isCleared = true;
    await this.loading;
    this.hasReadStorage = true;
    this.setState({ drafts: [] });
    await deleteDrafts(this.ownerId);
  }

  private setDrafts(drafts: NoteDraft[]): void {
    if (this.isCleared) return;
    this.setState({ drafts });
    void this.storeDrafts();
  }

  private async loadDrafts(): Promise<void> {
    const storedDrafts = await readDrafts(this.ownerId);
    // A concurrent call may have merged the same drafts already.
    if (this.hasReadStorage) return;
    this.hasReadStorage = true;
    this.setState({ drafts: mergeDrafts(storedDrafts, this.state.drafts) });
  }

  private async storeDrafts(): Promise<void> {
    try {
      if (!this.hasReadStorage) await this.loadDrafts();
      await writeDrafts(this.ownerId, this.state.drafts);
      this.setStorageError(false);
    } catch {
      this.setStorageError(true);
    }
  }

  private setStorageError(hasStorageError: boolean): void {
    if (hasStorageError !== this.state.hasStorageError) this.setState({ hasStorageError });
  }

  private setState(changes: Partial<NoteQueueState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}

const queuesByOwnerId = new Map<string, NoteQueue>();

export function getNoteQueue(ownerId: string): NoteQueue {
  const queue = queuesByOwnerId.get(ownerId) ?? new NoteQueue(ownerId);
  queuesByOwnerId.set(ownerId, queue);
  return queue;
}

/** Deletes the drafts of `ownerId` from memory and storage. */
export async function clearNoteQueue(ownerId: string): Promise<void> {
  await getNoteQueue(ownerId).clear();
  queuesByOwnerId.delete(ownerId);
}
