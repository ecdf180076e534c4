import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect } from 'react';
import type { Shortcuts } from './use-shortcuts';

/** Typing, dialogs and the browser's own shortcuts come before the screen's. */
function isTaken(event: KeyboardEvent): boolean {
  if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return true;
  const typing = event.target instanceof Element && event.target.matches('input, textarea, select');
  return typing || document.querySelector('[aria-modal="true"]') !== null;
}

export function useShortcuts(shortcuts: Shortcuts, enabled = true): void {
  const active = useIsFocused() && enabled;
  const run = useEffectEvent((event: KeyboardEvent) => {
    // On a French keyboard the top row gives & é " ' unless Shift is held, so digits go by position too.
    const handler = shortcuts[event.key] ?? shortcuts[event.code.replace('Digit', '')];
    if (!handler) return;
    event.preventDefault();
    event.stopPropagation();
    handler();
  });

  // Before the paint, so that a key pressed as the screen appears is not lost.
  useLayoutEffect(() => {
    if (!active) return;
    // A control reached with Tab keeps Enter and Space. One that was merely clicked does not.
    let tabbing = false;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const onKeyDown = (event: KeyboardEvent) => {
      tabbing ||= event.key === 'Tab';
      const isOnControl = event.target instanceof HTMLElement && event.target.tabIndex >= 0;
      const pressesControl = tabbing && isOnControl && ['Enter', ' '].includes(event.key);
      if (!pressesControl && !isTaken(event)) run(event);
    };
    document.addEventListener('keydown', onKeyDown, options);
    document.addEventListener('pointerdown', () => (tabbing = false), options);
    return () => listening.abort();
  }, [active]);
}
