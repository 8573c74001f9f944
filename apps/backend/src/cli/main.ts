import { buildProgram } from './program';
import { warn } from './terminal';

/** A failed query quotes its values, and a refused connection to several addresses says nothing. */
function explain(error: unknown): string {
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  if ('code' in error && error.code === 'EADDRINUSE' && 'port' in error) {
    return `Port ${String(error.port)} is in use. Choose another with PORT.`;
  }
  return error.cause ? explain(error.cause) : error.message;
}

try {
  await buildProgram().parseAsync();
} catch (error) {
  process.exitCode = 1;
  warn(explain(error));
  // A start that failed halfway may have left connections open.
  process.stderr.write('', () => process.exit());
}
