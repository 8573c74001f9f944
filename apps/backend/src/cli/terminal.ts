// Cells and names come from files, and must not be able to steer the terminal.
const plain = (text: string): string => text.replace(/[^\P{Cc}\n]/gu, '?');

export function say(...lines: string[]): void {
  process.stdout.write(`${plain(lines.join('\n'))}\n`);
}

export function warn(line: string): void {
  process.stderr.write(`${plain(line)}\n`);
}

/** Lines with their columns aligned. */
export function aligned(rows: string[][]): string[] {
  const width = (column: number): number =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(width(column)))
      .join('  ')
      .trimEnd(),
  );
}

/** Later signals are ignored, since npm and the terminal may both send one for one Ctrl+C. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
