import { asc, eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/queries';
import type { BagRow } from '../../db/schema/gyms';
import { bags } from '../../db/schema/gyms';

export type Bag = Pick<BagRow, 'id' | 'number'>;

export function findGymBags(db: Db, gymId: string): Promise<Bag[]> {
  return db
    .select({ id: bags.id, number: bags.number })
    .from(bags)
    .where(eq(bags.gymId, gymId))
    .orderBy(asc(bags.number));
}

export async function bagExists(db: Db, id: string): Promise<boolean> {
  return (await db.select({ id: bags.id }).from(bags).where(eq(bags.id, id))).length > 0;
}

/** At any gym. */
export function findBagsByTag(db: Db, tagKeys: string[]): Promise<BagRow[]> {
  return db.select().from(bags).where(isAnyOf(bags.tagKey, tagKeys));
}
