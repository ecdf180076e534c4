import type { ViewProps } from 'react-native';

/** Browsers announce from the markup instead: `liveRegionProps` and the `status` and `alert` roles. */
export function announceMessage(_message: string): void {}

export const liveRegionProps: Pick<ViewProps, 'aria-live'> = { 'aria-live': 'polite' };
