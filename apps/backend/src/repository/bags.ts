import { eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { writeRows } from '../db/queries';
import type { BagRow } from '../db/schema/gyms';
import { bags } from '../db/schema/gyms';

export function findBagsOfGym(db: Db, gymId: string): Promise<BagRow[]> {
  return db.select().from(bags).where(eq(bags.gymId, gymId)).orderBy(bags.number);
}

export function saveBags(db: Db, rows: BagRow[]): Promise<void> {
  return writeRows(db, bags, rows, { unique: ['id'] });
}
