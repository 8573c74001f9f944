type Failure = NodeJS.ErrnoException & { port?: number; hostname?: string; severity?: string };

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'there is no such file or folder',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
  EPERM: 'permission is denied',
  EBUSY: 'another program has it open',
  EROFS: 'the disk is read-only',
};

/** A failure in an operator's words: what went wrong, and which setting or file it is about. */
export function explain(error: unknown): string {
  // A refused connection to several addresses has no message, and a failed query quotes its values.
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return explain(error.cause);

  const { code = '', syscall, path, port, hostname, severity, message } = error as Failure;
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Choose another with PORT.`;
  if (syscall === 'listen') return `Cannot listen there (${message}). Check HOST and PORT.`;
  if (syscall === 'getaddrinfo') return `${hostname} has no address. Check DATABASE_URL and HOST.`;
  if (syscall === 'connect') return `PostgreSQL does not answer (${message}). Check DATABASE_URL.`;
  if (severity) return `The database says: ${message}.`;
  if (path && code in FILE_PROBLEMS) return `Cannot use ${path}: ${FILE_PROBLEMS[code]}.`;
  return message;
}
