import { createContext, use } from 'react';

export type Language = 'fr' | 'en';

export const LanguageContext = createContext<Language>('fr');

export function useLanguage(): Language {
  return use(LanguageContext);
}

/** A feature's wording. The French sets the shape, so a missing English string is a type error. */
export function defineStrings<Strings>(strings: { fr: Strings; en: NoInfer<Strings> }): Record<Language, Strings> {
  return strings;
}

export function useStrings<Strings>(strings: Record<Language, Strings>): Strings {
  return strings[useLanguage()];
}

/** "0 carte", "1 carte", "2 cartes": French keeps the singular below two. */
export function countFr(count: number, one: string, many = `${one}s`): string {
  return `${count}\u00A0${count < 2 ? one : many}`;
}

export function countEn(count: number, one: string, many = `${one}s`): string {
  return `${count}\u00A0${count === 1 ? one : many}`;
}
