import { defineStrings } from '../../i18n/strings';

export const strings = defineStrings({
  fr: { showAnswer: 'Voir la réponse', hideAnswer: 'Masquer la réponse', missingImage: 'Image indisponible' },
  en: { showAnswer: 'Show the answer', hideAnswer: 'Hide the answer', missingImage: 'Image unavailable' },
});
