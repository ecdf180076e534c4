import { defineStrings } from '../../../i18n/strings';

export const previewStrings = defineStrings({
  fr: {
    title: 'Aperçu',
    modes: { student: 'Essayer', solution: 'Corrigé' },
    newDraw: 'Nouveau tirage',
    restart: 'Recommencer',
    noDraw: 'Ce tirage échoue. Corrigez les erreurs signalées.',
    knownMistake: (given: string) => `Si l’élève répond ${given}`,
  },
  en: {
    title: 'Preview',
    modes: { student: 'Try it', solution: 'Solution' },
    newDraw: 'New draw',
    restart: 'Start again',
    noDraw: 'This draw fails. Correct the errors shown.',
    knownMistake: (given) => `If the student answers ${given}`,
  },
});
