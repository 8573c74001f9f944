import type { NfcState, TagRead, TagReader } from '../tags';

export class ScriptedTags implements TagReader {
  readsSilently = false;
  nfc: NfcState = 'ready';
  settingsOpened = 0;

  private answer: ((read: TagRead) => void) | null = null;

  constructor(private readonly onListening?: () => void) {}

  get listening(): boolean {
    return this.answer !== null;
  }

  /** Holds a tag to the phone. As on a real one, nothing happens unless a read is waiting. */
  tap(...tagIds: string[]): void {
    this.finish({ outcome: 'read', tagIds });
  }

  finish(read: TagRead): void {
    this.answer?.(read);
    this.answer = null;
  }

  async state(): Promise<NfcState> {
    return this.nfc;
  }

  async read(): Promise<TagRead> {
    this.cancel();
    if (this.nfc !== 'ready') return { outcome: this.nfc };
    return new Promise((resolve) => {
      this.answer = resolve;
      this.onListening?.();
    });
  }

  cancel(): void {
    this.finish({ outcome: 'cancelled' });
  }

  openSettings(): void {
    this.settingsOpened += 1;
  }
}
