import type { PressableProps, ViewProps } from 'react-native';

// On a phone, the system handles focus and activation for hardware keyboards. The web twin does it for browsers.

/** Props that let Space activate a checkbox, radio, switch or tab. */
export function getSpaceKeyProps(_props: PressableProps): object {
  return {};
}

/** Props that put a `ScrollView` in the tab order, so that arrow keys can scroll it. */
export const scrollRegionProps: ViewProps = {};
