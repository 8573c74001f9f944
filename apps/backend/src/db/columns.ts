import { randomUUID } from 'node:crypto';

import { toIso } from '@gym/core/rules/time';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code sees as epoch milliseconds. In raw SQL, pass `toIso(at)`. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toIso,
  fromDriver: (text) => Date.parse(text),
});

export const bytes = customType<{ data: Uint8Array; driverData: Uint8Array }>({
  dataType: () => 'bytea',
});

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder type is not nameable
export const primaryId = () => uuid('id').primaryKey().$defaultFn(randomUUID);
