import AsyncStorage from '@react-native-async-storage/async-storage';

export type StorageLimits = { rowBytes: number; totalBytes: number };

const encoder = new TextEncoder();

export function byteLength(text: string): number {
  return encoder.encode(text).length;
}

/** The rows of AsyncStorage under one prefix, kept within limits by dropping the least wanted. */
export class BoundedStorage {
  private readonly bytes = new Map<string, number>();

  constructor(
    private readonly prefix: string,
    private readonly limits: StorageLimits,
    /** Higher is kept longer. */
    private readonly worth: (key: string) => number,
  ) {}

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(key);
  }

  async entries(): Promise<[string, string][]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const rows: [string, string][] = [];
    for (const [key, value] of await AsyncStorage.multiGet(keys)) {
      if (value === null) continue;
      this.bytes.set(key, byteLength(value));
      rows.push([key, value]);
    }
    return rows;
  }

  async setItem(key: string, value: string): Promise<void> {
    const size = byteLength(value);
    if (size > this.limits.rowBytes) return this.removeItem(key);
    this.bytes.set(key, size);
    await this.makeRoom();
    if (this.bytes.has(key)) await AsyncStorage.setItem(key, value);
  }

  removeItem(key: string): Promise<void> {
    this.bytes.delete(key);
    return AsyncStorage.removeItem(key);
  }

  private async makeRoom(): Promise<void> {
    let excess = [...this.bytes.values()].reduce((sum, size) => sum + size, 0);
    excess -= this.limits.totalBytes;
    if (excess <= 0) return;
    const leastWantedFirst = [...this.bytes].sort(([a], [b]) => this.worth(a) - this.worth(b));
    for (const [key, size] of leastWantedFirst) {
      if (excess <= 0) return;
      excess -= size;
      await this.removeItem(key);
    }
  }
}
