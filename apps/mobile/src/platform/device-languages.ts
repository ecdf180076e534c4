import { useLocales } from 'expo-localization';

/** Language codes such as `fr`, in order of preference. */
export function useDeviceLanguages(): string[] {
  return useLocales().flatMap(({ languageCode }) => languageCode ?? []);
}
