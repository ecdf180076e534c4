import type { TextInput } from 'react-native';

export function focusForTyping(input: TextInput): void {
  // Scrolling to the input would skip the statement.
  if (input instanceof HTMLElement) input.focus({ preventScroll: true });
}

export const keepsInputFocus: object = { onMouseDown: (event: Event): void => event.preventDefault() };
