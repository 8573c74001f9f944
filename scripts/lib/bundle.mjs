import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { readJson, ROOT } from './checkout.mjs';

/** The commands and their migrations, as the package ships them. */
export async function bundleCommands(outdir) {
  const { build } = await import('esbuild');
  const { dependencies } = readJson('package.json');
  await build({
    entryPoints: [join(ROOT, 'apps/backend/src/cli/main.ts')],
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // PGlite loads its WebAssembly from beside its own files, so npm installs it as it is.
    external: Object.keys(dependencies),
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as requireFrom } from 'node:module';",
        'const require = requireFrom(import.meta.url);',
      ].join('\n'),
    },
    logLevel: 'warning',
  });
  cpSync(join(ROOT, 'apps/backend/migrations'), join(outdir, 'migrations'), { recursive: true });
}
