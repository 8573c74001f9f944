import { once } from 'node:events';
import type { Socket } from 'node:net';
import { connect } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { SendMailOptions } from 'nodemailer';
import { createTransport } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';

export type Mail = { to: string; subject: string; text: string; html: string };

/** `send` resolves once the mail server has accepted the mail. */
export type Draft = { send: () => Promise<void> };

export type Mailer = {
  /** Encodes the mail while the caller waits for something else. Nothing leaves before `send`. */
  draft: (mail: Mail) => Draft;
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
  const encode = async ({ to, ...content }: Mail): Promise<SendMailOptions> => {
    await nextTurn();
    // Built whole first: streamed, a mail leaves in a dozen packets.
    const message = new MailComposer({ ...content, from, to: { name: '', address: to } }).compile();
    const raw = await message.build();
    return { raw, envelope: message.getEnvelope(), messageId: message.messageId() };
  };
  // The deadline also covers the wait in the pool's queue, which no socket timeout does.
  const deliver = (encoded: Promise<SendMailOptions>): Promise<void> =>
    new Promise((resolve, reject) => {
      const deadline = setTimeout(() => reject(new Error('No answer')), SEND_TIMEOUT_MS);
      encoded
        .then((message) => transport.sendMail(message))
        .then(() => resolve(), reject)
        .finally(() => clearTimeout(deadline));
    });
  return {
    draft: (mail) => {
      const encoded = encode(mail);
      // A draft may never be sent. `send` reports the failure if it is.
      encoded.catch(() => undefined);
      return { send: () => deliver(encoded) };
    },
    close: () => transport.close(),
  };
}
