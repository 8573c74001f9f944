import type { Db } from './database';

type Hooks = { before: (() => Promise<void>)[]; after: (() => void)[] };

/** A transaction's handle. Services that must run inside one take this type. */
export type Tx = Db & { hooks: Hooks };

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

async function attempt<T>(db: Db, work: (tx: Tx) => Promise<T>): Promise<T> {
  const hooks: Hooks = { before: [], after: [] };
  const result = await db.transaction(async (handle) => {
    const outcome = await work(Object.assign(handle, { hooks }));
    for (const hook of hooks.before) await hook();
    return outcome;
  });
  for (const hook of hooks.after) hook();
  return result;
}

/** The loser of a deadlock runs again, so `work` must change nothing outside the transaction. */
export async function transact<T>(db: Db, work: (tx: Tx) => Promise<T>): Promise<T> {
  for (let attempts = 1; ; attempts += 1) {
    try {
      return await attempt(db, work);
    } catch (error) {
      const code = (error as { cause?: { code?: string } }).cause?.code;
      if (code !== DEADLOCK || attempts === ATTEMPTS) throw error;
    }
  }
}

/** For writes that take a much-wanted lock, so that it is taken last and held briefly. */
export function beforeCommit(tx: Tx, hook: () => Promise<void>): void {
  tx.hooks.before.push(hook);
}

/** For telling others, who must never hear of a change that is then rolled back. */
export function afterCommit(tx: Tx, hook: () => void): void {
  tx.hooks.after.push(hook);
}
