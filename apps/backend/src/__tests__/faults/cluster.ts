import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { freePort, scratchFolder } from '../support/commands';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** PostgreSQL's server programs: in PG_BIN, in Debian's folder for them, or else on PATH. */
function program(name: string) {
  if (process.env.PG_BIN) return path.join(process.env.PG_BIN, name);
  const newest = fs.existsSync(DEBIAN_VERSIONS) && fs.readdirSync(DEBIAN_VERSIONS).sort().at(-1);
  return newest ? path.join(DEBIAN_VERSIONS, newest, 'bin', name) : name;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) =>
    Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A PostgreSQL server that belongs to one test file, which may crash it. */
export async function startCluster() {
  const folder = scratchFolder();
  const user = owner();
  if (user) fs.chownSync(folder.path, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    void execFileSync(program(name), ['-D', 'data', ...args], {
      ...user,
      cwd: folder.path,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', '-w', 'stop');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => {
      if (fs.existsSync(folder.file('data/postmaster.pid'))) crash();
      folder.remove();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

export function clusterForFile(): Cluster {
  const cluster = {} as Cluster;
  beforeAll(async () => void Object.assign(cluster, await startCluster()));
  afterAll(() => cluster.remove());
  return cluster;
}
