import { execFile, execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { freePort, scratchFolder } from '../support/commands';
import { deploy, type Deployment } from '../support/deployment';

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

/** A PostgreSQL server that belongs to one test, which may crash it. */
async function startCluster() {
  const folder = scratchFolder();
  const user = owner();
  if (user) fs.chownSync(folder.path, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(program(name), ['-D', 'data', ...args], { ...user, cwd: folder.path });

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', '-w', 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: async () => {
      if (fs.existsSync(folder.file('data/postmaster.pid'))) await crash();
      folder.remove();
    },
  };
}

type Cluster = Awaited<ReturnType<typeof startCluster>>;

export const DATABASES = ['the embedded database', 'PostgreSQL'] as const;

/** Gives `use` a deployment that shares nothing with any other test, so that they can run together. */
export async function withSite(
  database: (typeof DATABASES)[number],
  use: (site: Deployment, cluster?: Cluster) => Promise<void>,
) {
  const cluster = database === 'PostgreSQL' ? await startCluster() : undefined;
  try {
    const site = await deploy(cluster?.url);
    await use(site, cluster).finally(site.remove);
  } finally {
    await cluster?.remove();
  }
}
