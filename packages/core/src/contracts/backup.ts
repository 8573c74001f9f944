import { endpoint } from './endpoint';

/** Answers 200 with a `.tar.gz`, not JSON. */
export const downloadBackup = endpoint({
  method: 'GET',
  path: '/admin/backup',
  summary: 'A snapshot of the embedded database, as .tar.gz. 409 `not_embedded` on PostgreSQL',
  access: 'admin',
});
