import type { Db } from './database';

type Hooks = { before: (() => Promise<void>)[]; after: (() => void)[] };

/** A transaction's handle. Services that must run inside one take this type. */
export type Tx = Db & { hooks: Hooks };

export async function transact<T>(db: Db, work: (tx: Tx) => Promise<T>): Promise<T> {
  const hooks: Hooks = { before: [], after: [] };
  const result = await db.transaction(async (handle) => {
    const outcome = await work(Object.assign(handle, { hooks }));
    for (const hook of hooks.before) await hook();
    return outcome;
  });
  for (const hook of hooks.after) hook();
  return result;
}

/** For writes that take a much-wanted lock, so that it is taken last and held briefly. */
export function beforeCommit(tx: Tx, hook: () => Promise<void>): void {
  tx.hooks.before.push(hook);
}

/** For telling others, who must never hear of a change that is then rolled back. */
export function afterCommit(tx: Tx, hook: () => void): void {
  tx.hooks.after.push(hook);
}
