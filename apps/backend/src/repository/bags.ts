import { eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { isAnyOf, writeRows } from '../db/queries';
import type { BagRow } from '../db/schema/gyms';
import { bags } from '../db/schema/gyms';

export function findBagsOfGym(db: Db, gymId: string): Promise<BagRow[]> {
  return db.select().from(bags).where(eq(bags.gymId, gymId)).orderBy(bags.number);
}

export function saveBags(db: Db, rows: BagRow[]): Promise<void> {
  return writeRows(db, bags, rows, { unique: ['id'] });
}

/** At any gym. */
export async function findBag(db: Db, id: string): Promise<BagRow | undefined> {
  return (await db.select().from(bags).where(eq(bags.id, id)))[0];
}

/** At any gym. */
export function findBagsByTag(db: Db, tagKeys: string[]): Promise<BagRow[]> {
  return db.select().from(bags).where(isAnyOf(bags.tagKey, tagKeys));
}
