import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

const ITEMS_PER_TURN = 12;
/** Every turn must come before the next figures do, which is twice a second. */
const ALL_TURNS_MS = 300;

/** Shows a change to many items a few at a time, since laying out sixty in one frame drops frames. */
export function InTurns({ items }: { items: ReactElement[] }): ReactNode {
  const turns = Math.ceil(items.length / ITEMS_PER_TURN);
  return Array.from({ length: turns }, (_, turn) => (
    <Delayed key={turn} byMs={(turn * ALL_TURNS_MS) / turns}>
      {items.slice(turn * ITEMS_PER_TURN, (turn + 1) * ITEMS_PER_TURN)}
    </Delayed>
  ));
}

function Delayed({ byMs, children }: { byMs: number; children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<ReactNode>(null);
  useEffect(() => {
    const timer = setTimeout(setShown, byMs, children);
    return () => clearTimeout(timer);
  }, [byMs, children]);
  return shown;
}
