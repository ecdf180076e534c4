/** Not expo-localization, which formats numbers in every locale and so initialises `Intl` before the first paint. */
export function useDeviceLanguages(): string[] {
  return navigator.languages.map((languageTag) => languageTag.replace(/-.*/, ''));
}
