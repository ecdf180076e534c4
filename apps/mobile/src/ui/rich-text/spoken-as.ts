import { Platform, type ViewProps } from 'react-native';

/** Makes a view one element for screen readers. A browser reads a label in place of the content only on an image. */
export function spokenAs(label: string): ViewProps {
  return { accessible: true, 'aria-label': label, role: Platform.select({ web: 'img' }) };
}
