import type { Ref } from 'react';
import type { PressableProps, View, ViewProps } from 'react-native';

// On a phone, the system handles focus and activation for hardware keyboards. The web twin does it for browsers.

/** A ref for a screen's content, which takes the focus when navigation has dropped it. */
export function useScreenFocus(): Ref<View> {
  return null;
}

/** Props that let Space activate a checkbox, radio, switch or tab. */
export function getSpaceKeyProps(_props: PressableProps): object {
  return {};
}

/** Props that put a `ScrollView` in the tab order, so that arrow keys can scroll it. */
export const scrollRegionProps: ViewProps = {};
