import type { View } from 'react-native';

function onKey(name: string, listener: (event: KeyboardEvent) => void): () => void {
  const onKeyDown = (event: KeyboardEvent): unknown => event.key === name && listener(event);
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}

/** Escape. Returns how to stop. */
export function onBackKey(close: () => void): () => void {
  return onKey('Escape', close);
}

function tabStopsIn(dialog: HTMLElement): HTMLElement[] {
  return Array.from(dialog.querySelectorAll<HTMLElement>('*')).filter(
    (element) => element.tabIndex >= 0 && !element.matches(':disabled'),
  );
}

/** Takes the focus and keeps Tab inside. Returns how to stop, which gives the focus back. */
export function holdFocus(view: View | null): (() => void) | undefined {
  if (!(view instanceof HTMLElement)) return undefined;
  const opener = document.activeElement;
  // The sheet is still below the window, and must not be scrolled into it.
  tabStopsIn(view)[0]?.focus({ preventScroll: true });

  const stop = onKey('Tab', (event) => {
    const above = document.activeElement?.closest('[aria-modal]');
    if (above && above !== view) return;
    const stops = event.shiftKey ? tabStopsIn(view).reverse() : tabStopsIn(view);
    if (above && document.activeElement !== stops.at(-1)) return;
    event.preventDefault();
    stops[0]?.focus();
  });
  return () => {
    stop();
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
