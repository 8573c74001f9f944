// `gym-class-tracking` from the sources, in this one process so that signals reach it.
import { ensureInstalled, ensureWebBuild } from './lib/checkout.mjs';

ensureInstalled();
if (process.env.npm_lifecycle_event === 'start') ensureWebBuild();

// npm runs scripts in the checkout's root, but paths are meant from where the caller stands.
if (process.env.npm_lifecycle_event === 'cli') process.chdir(process.env.INIT_CWD);

const { register } = await import('tsx/esm/api');
register();
await import('../apps/backend/src/cli/main.ts');
