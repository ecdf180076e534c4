import type { TextInput } from 'react-native';

export function focusForTyping(input: TextInput): void {
  // An author who is writing beside a preview keeps their caret.
  if (document.activeElement?.matches('textarea, input:not([inputmode="none"])')) return;
  // Scrolling to the input would skip the statement.
  if (input instanceof HTMLElement) input.focus({ preventScroll: true });
}

export const keepsInputFocus: object = { onMouseDown: (event: Event): void => event.preventDefault() };
