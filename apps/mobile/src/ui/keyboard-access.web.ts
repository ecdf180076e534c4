import type { KeyboardEvent } from 'react';
import type { PressableProps, ViewProps } from 'react-native';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web handles Space only for the `button` role. */
export function getSpaceKeyProps({ role = 'button' }: PressableProps): object {
  return role === 'button' ? {} : { onKeyDown: clickOnSpace };
}

export const scrollRegionProps: ViewProps = { tabIndex: 0, style: { outlineOffset: -2 } };
