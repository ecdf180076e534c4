import type { ComponentProps, ReactNode } from 'react';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** An inline error message, which screen readers announce. */
export function ErrorText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text role="alert" variant="caption" color="wrong" {...props} />;
}
