import type { TextInput } from 'react-native';

/** Lets a physical keyboard write at once. A phone rarely has one, and there a tap gives the focus. */
export function focusForTyping(_input: TextInput): void {}

/** Props for a view whose buttons must not take the focus from an input. On a phone they never do. */
export const keepsInputFocus: object = {};
