import { Platform, type ViewProps } from 'react-native';

/** Labels are French in every interface language. A browser reads a label in place of the content only on an image. */
const FRENCH_LABEL_PROPS: ViewProps & { lang?: string } =
  Platform.OS === 'web' ? { role: 'img', lang: 'fr' } : { accessibilityLanguage: 'fr-FR' };

/** Makes a view one element for screen readers. */
export function spokenAs(label: string): ViewProps {
  return { accessible: true, 'aria-label': label, ...FRENCH_LABEL_PROPS };
}
