import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

// The lock is a listening socket: the system frees it the moment its process dies, and a stalled
// process keeps it. A lock file's age or process id can promise neither.

function socketAddress(folder: string): string {
  const inFolder = path.join(fs.realpathSync(folder), 'lock');
  const name = `gym-class-tracking-${createHash('sha256').update(inFolder).digest('hex').slice(0, 24)}`;
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`;
  // A socket's path has about 100 bytes at most. One in the folder is seen by other containers too.
  return Buffer.byteLength(inFolder) < 100 ? inFolder : path.join('/tmp', name);
}

async function answers(address: string): Promise<boolean> {
  const probe = net.connect(address);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    probe.destroy();
  }
}

function inodeOf(address: string): number | undefined {
  return fs.statSync(address, { throwIfNoEntry: false })?.ino;
}

/** Two processes on one embedded database lose rows silently, so the second is refused. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const address = socketAddress(folder);
  const inUse = new Error(`Another process is using the data folder ${folder}.`);
  const leftOver = inodeOf(address);
  if (await answers(address)) throw inUse;
  if (leftOver !== undefined && inodeOf(address) === leftOver) fs.rmSync(address, { force: true });

  const server = net.createServer((socket) => socket.destroy()).unref();
  try {
    await once(server.listen(address), 'listening');
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'EADDRINUSE' ? inUse : error;
  }
  return async () => {
    await once(server.close(), 'close');
  };
}
