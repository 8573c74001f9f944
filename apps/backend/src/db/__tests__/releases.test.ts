import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync, gzipSync } from 'node:zlib';

import { bodyOf, httpClient } from '../../__tests__/support/client';
import { runCommand, scratchFolder, startServer } from '../../__tests__/support/commands';
import { startMailSink } from '../../__tests__/support/mailSink';
import { TEST_ENV } from '../../__tests__/support/testBackend';

// One folder for each release, made by `npm run fixture:database`.
const RELEASES = fileURLToPath(new URL('releases', import.meta.url));

it.each(fs.readdirSync(RELEASES))(
  'opens the database of release %s, and answers from it as that release did',
  async (release) => {
    const stored = JSON.parse(fs.readFileSync(`${RELEASES}/${release}/answers.json`, 'utf8'));
    const folder = scratchFolder();
    const mail = await startMailSink();
    const env = { ...TEST_ENV, SMTP_URL: mail.url, DATA_DIR: folder.path };
    let server;
    try {
      const archive = brotliDecompressSync(
        fs.readFileSync(`${RELEASES}/${release}/database.tar.br`),
      );
      fs.writeFileSync(folder.file('backup.tar.gz'), gzipSync(archive, { level: 1 }));
      expect(await runCommand(['restore', folder.file('backup.tar.gz')], { env })).toMatchObject({
        code: 0,
      });
      server = await startServer('serve', { env });

      const [anonymous, email] = [httpClient(server.url), 'm1@example.com'];
      bodyOf(await anonymous.post('/auth/request-code', { email }));
      const { accessToken } = bodyOf(
        await anonymous.post('/auth/verify', {
          email,
          code: mail.latestCode(email),
          ageConfirmed: true,
        }),
      );
      const member = httpClient(server.url, accessToken);
      for (const [route, answer] of Object.entries<object>(stored.answers)) {
        expect(await member.read(route)).toMatchObject(answer);
      }
      expect((await httpClient(server.url, stored.feedKey).post('/feed', {})).status).toBe(200);
    } finally {
      await server?.stop();
      await mail.stop();
      folder.remove();
    }
  },
  180_000,
);
