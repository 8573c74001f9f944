import type { DestinationStream, Logger } from 'pino';
import { pino } from 'pino';

import type { Settings } from './settings';

export type Log = Logger;

type LoggedError = { type: string; code?: unknown; frames?: string[]; cause?: LoggedError };

// Messages are left out: the database and the mail server quote the values they were given.
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  const afterMessage = stack.slice(stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: afterMessage.match(/(?<=^\s+at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: { err: describeError },
      // Without a message of its own, pino would log the error's.
      hooks: {
        logMethod(args, write) {
          write.apply(
            this,
            args.length > 1 || typeof args[0] === 'string' ? args : [args[0], 'failure'],
          );
        },
      },
    },
    destination,
  );
}
