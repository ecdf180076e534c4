import { useFontScale } from './font-scale';
import { fontScales } from './theme';

/** True when the system's text size is too large for labels to share a row. */
export function useLargeText(): boolean {
  return useFontScale() > fontScales.large;
}
