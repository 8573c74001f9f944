import { once } from 'node:events';

import WebSocket from 'ws';

/** A `/live` socket that keeps what it receives. Without a token, it sends nothing by itself. */
export async function openSocket(serverUrl: string, query: string, token?: string) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live${query}`);
  const frames: any[] = [];
  socket.on('message', (text) => frames.push(JSON.parse(String(text))));
  socket.on('error', () => undefined);
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  if (token) socket.send(JSON.stringify({ type: 'auth', token }));
  return { socket, frames, closed };
}
