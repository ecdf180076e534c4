import type { Ref } from 'react';
import type { View } from 'react-native';

/** A ref for a screen's content, which the web twin focuses after navigation. On a phone, the system does that. */
export function useScreenFocus(): Ref<View> {
  return null;
}
