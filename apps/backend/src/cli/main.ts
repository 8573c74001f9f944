import { explain } from './explain';
import { buildProgram } from './program';
import { warn } from './terminal';

try {
  await buildProgram().parseAsync();
} catch (error) {
  process.exitCode = 1;
  warn(explain(error));
  // A start that failed halfway may have left connections open.
  process.stderr.write('', () => process.exit());
}
