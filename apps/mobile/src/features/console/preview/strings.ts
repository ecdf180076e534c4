import { defineStrings } from '../../../i18n/strings';

export const previewStrings = defineStrings({
  fr: {
    title: 'Aperçu',
    modes: { student: 'Essayer', solution: 'Corrigé' },
    newDraw: 'Nouveau tirage',
    restart: 'Recommencer',
    noPreview: 'Corrigez les erreurs pour voir l’aperçu',
    knownMistake: (given: string) => `Si l’élève répond ${given}`,
  },
  en: {
    title: 'Preview',
    modes: { student: 'Try it', solution: 'Solution' },
    newDraw: 'New draw',
    restart: 'Start again',
    noPreview: 'Correct the errors to see the preview',
    knownMistake: (given) => `If the student answers ${given}`,
  },
});
