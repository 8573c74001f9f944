import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { devices } from '../device/devices';
import { parseJson } from '../utils/parseJson';

/** The wipe leaves these keys alone after a refused refresh. */
export const READINGS_PREFIX = 'readings.';

/** `[second since 1970 in server time, bpm]`. */
export type Reading = [second: number, bpm: number];

/** One hour of one class. A reading stamped by a clock gone wrong is thus in a batch of its own. */
export type Batch = { key: string; classId: string; fromSec: number; readings: Reading[] };
const BATCH_SEC = 3600;

const storedRow = z.array(z.tuple([z.int(), z.int()])).min(1);

type Row = { classId: string; bpmBySecond: Map<number, number> };

/**
 * One member's unsent readings. Each minute of a class is a row, so storing a reading rewrites about
 * a kilobyte however long the phone has been offline. Opening it drops every other member's.
 */
export class ReadingLog {
  private readonly rows = new Map<string, Row>();
  private readonly prefix: string;
  private readonly opened: Promise<void>;
  private reportedFailure = false;

  constructor(
    ownerId: string,
    private readonly isCurrent: () => boolean,
  ) {
    this.prefix = `${READINGS_PREFIX}${ownerId}.`;
    this.opened = this.inStorage(() => this.open());
  }

  async add(classId: string, [second, bpm]: Reading): Promise<void> {
    await this.opened;
    const key = this.keyOf(classId, second);
    const row = this.rows.get(key) ?? { classId, bpmBySecond: new Map() };
    this.rows.set(key, row);
    row.bpmBySecond.set(second, bpm);
    await this.save(key);
  }

  /** None once the sign-in is over, so that nothing is sent in the next member's name. */
  async batches(): Promise<Batch[]> {
    await this.opened;
    if (!this.isCurrent()) return [];
    const batches = new Map<string, Batch>();
    for (const { classId, bpmBySecond } of this.rows.values()) {
      const [first = 0] = bpmBySecond.keys();
      const fromSec = Math.floor(first / BATCH_SEC) * BATCH_SEC;
      const key = `${classId}.${fromSec}`;
      const batch = batches.get(key) ?? { key, classId, fromSec, readings: [] };
      batch.readings.push(...bpmBySecond);
      batches.set(key, batch);
    }
    return [...batches.values()];
  }

  /** A second that has been given another value since it was read stays. */
  async remove({ classId, readings }: Batch): Promise<void> {
    const changed = new Set<string>();
    for (const [second, bpm] of readings) {
      const key = this.keyOf(classId, second);
      const bpmBySecond = this.rows.get(key)?.bpmBySecond;
      if (bpmBySecond?.get(second) !== bpm) continue;
      bpmBySecond.delete(second);
      if (bpmBySecond.size === 0) this.rows.delete(key);
      changed.add(key);
    }
    await Promise.all([...changed].map((key) => this.save(key)));
  }

  private keyOf(classId: string, second: number): string {
    return `${this.prefix}${classId}.${Math.floor(second / 60)}`;
  }

  private async open(): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(READINGS_PREFIX));
    const unwanted: string[] = [];
    for (const [key, text] of await AsyncStorage.multiGet(keys)) {
      const readings = key.startsWith(this.prefix) ? parseJson(storedRow, text) : null;
      const [classId = ''] = key.slice(this.prefix.length).split('.');
      if (readings) this.rows.set(key, { classId, bpmBySecond: new Map(readings) });
      else unwanted.push(key);
    }
    if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
  }

  private save(key: string): Promise<void> {
    const row = this.rows.get(key);
    return this.inStorage(() =>
      row
        ? AsyncStorage.setItem(key, JSON.stringify([...row.bpmBySecond]))
        : AsyncStorage.removeItem(key),
    );
  }

  // Nothing is written after the wipe. On a full phone the readings are still sent from memory.
  private async inStorage(work: () => Promise<void>): Promise<void> {
    if (!this.isCurrent()) return;
    await work().catch((error: unknown) => {
      if (!this.reportedFailure) devices().crashes.report(error);
      this.reportedFailure = true;
    });
  }
}
