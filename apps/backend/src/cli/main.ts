import { Command } from 'commander';

import { serve } from './serve';

const program = new Command('gym-class-tracking');
program.command('serve').description('Run the backend').action(serve);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
