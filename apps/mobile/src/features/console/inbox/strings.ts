import { defineStrings } from '../../../i18n/strings';

export const inboxStrings = defineStrings({
  fr: {
    title: 'Signalements',
    none: 'Aucun signalement',
    noneBody: 'Les erreurs et les réponses de l’IA que les élèves signalent arrivent ici, sans leur nom.',
    oldest: (shown: number, total: number) => `Les ${shown} plus anciens, sur ${total}.`,
    aiAnswer: 'Réponse de l’IA',
    open: 'Ouvrir le contenu',
    openDraw: 'Ouvrir ce tirage',
    close: 'Marquer comme traité',
  },
  en: {
    title: 'Reports',
    none: 'No reports',
    noneBody: 'The mistakes and AI answers that students report arrive here, without their names.',
    oldest: (shown, total) => `The ${shown} oldest, of ${total}.`,
    aiAnswer: 'The AI’s answer',
    open: 'Open the item',
    openDraw: 'Open this draw',
    close: 'Mark as done',
  },
});
