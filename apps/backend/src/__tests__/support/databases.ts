import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { MIGRATIONS_DIR } from '../../config/paths';
import { openInMemory } from '../../db/embedded';

/** Set to run the same tests on PostgreSQL. Each test file then makes a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function runAsAdmin(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase(serverUrl = POSTGRES_URL!) {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await runAsAdmin(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runAsAdmin(serverUrl, `drop database ${name} with (force)`) };
}

/** An empty, migrated database. Loading a dump takes a fifth of the time that making one does. */
export async function openEmptyEmbedded() {
  const hash = createHash('sha256');
  for (const file of fs.readdirSync(MIGRATIONS_DIR).filter((name) => name.endsWith('.sql'))) {
    hash.update(fs.readFileSync(path.join(MIGRATIONS_DIR, file)));
  }
  hash.update(fs.readFileSync(path.join(MIGRATIONS_DIR, 'meta/_journal.json')));
  const dumpFile = path.join(
    os.tmpdir(),
    `gym-class-tracking-${hash.digest('hex').slice(0, 16)}.tar`,
  );
  if (fs.existsSync(dumpFile)) return openInMemory(new Blob([fs.readFileSync(dumpFile)]));

  const database = await openInMemory();
  const dump = await database.pglite.dumpDataDir('none');
  const partial = `${dumpFile}.${process.pid}`;
  fs.writeFileSync(partial, Buffer.from(await dump.arrayBuffer()));
  fs.renameSync(partial, dumpFile);
  return database;
}
