import { once } from 'node:events';
import type { Socket } from 'node:net';
import { connect } from 'node:net';

import { createTransport } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';

export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = {
  /** Resolves once the mail server has accepted the mail. */
  send: (mail: Mail) => Promise<void>;
  close: () => void;
};

const STEP_TIMEOUT_MS = 5000;
// Under the app's 15 s, so that a member hears "mail is down" rather than "offline".
const SEND_TIMEOUT_MS = 10_000;

type Server = { host?: string; port?: number | string; secure?: boolean };

/** With Nagle's algorithm on, the last bytes of every mail wait 40 ms for a delayed ACK. */
async function connectWithoutDelay({ host, port, secure }: Server): Promise<Socket> {
  const socket = connect({ host, port: Number(port ?? (secure ? 465 : 587)), noDelay: true });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(STEP_TIMEOUT_MS) });
    return socket;
  } catch (error) {
    socket.destroy();
    throw error;
  }
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    maxMessages: 1000,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
    getSocket: (
      server: Server,
      done: (error: Error | null, made?: { connection: Socket }) => void,
    ) => {
      connectWithoutDelay(server).then((connection) => done(null, { connection }), done);
    },
  });
  const deliver = async ({ to, ...content }: Mail): Promise<void> => {
    // Built whole first: streamed, a mail leaves in a dozen packets.
    const message = new MailComposer({ ...content, from, to: { name: '', address: to } }).compile();
    await transport.sendMail({ envelope: message.getEnvelope(), raw: await message.build() });
  };
  return {
    // The deadline also covers the wait in the pool's queue, which no socket timeout does.
    send: (mail) =>
      new Promise((resolve, reject) => {
        const deadline = setTimeout(() => reject(new Error('No answer')), SEND_TIMEOUT_MS);
        deliver(mail)
          .then(resolve, reject)
          .finally(() => clearTimeout(deadline));
      }),
    close: () => transport.close(),
  };
}
