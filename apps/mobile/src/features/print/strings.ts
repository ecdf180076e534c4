import { defineStrings } from '../../i18n/strings';

export const printStrings = defineStrings({
  fr: {
    sheets: (count: number): string => (count === 1 ? 'Imprimer la fiche' : `Imprimer les ${count} fiches`),
    failed: 'L’impression n’a pas pu être lancée.',
  },
  en: {
    sheets: (count) => (count === 1 ? 'Print the revision sheet' : `Print the ${count} revision sheets`),
    failed: 'Printing could not be started.',
  },
});
