import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = {
  /** Resolves once the mail server has accepted the mail. */
  send: (mail: Mail) => Promise<void>;
  close: () => void;
};

// Under the app's 15 s, so that a member hears "mail is down" rather than "offline".
const TIMEOUT_MS = 5000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(
    {
      url,
      pool: true,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: 2 * TIMEOUT_MS,
    },
    { from },
  );
  return {
    send: async ({ to, ...content }) => {
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
    close: () => transport.close(),
  };
}
