import { defineStrings } from '../../i18n/strings';

export const legalStrings = defineStrings({
  fr: { privacy: 'Confidentialité', terms: 'Conditions d’utilisation', publisher: 'Éditeur et contact' },
  en: { privacy: 'Privacy', terms: 'Terms of use', publisher: 'Publisher and contact' },
});
