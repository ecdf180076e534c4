import { defineStrings } from '../../i18n/strings';

export const reportStrings = defineStrings({
  fr: {
    reportItem: 'Signaler une erreur',
    reportAnswer: 'Signaler cette réponse',
    question: 'Qu’est-ce qui ne va pas\u00A0?',
    reasons: {
      maths: 'Une erreur de maths',
      refused: 'Ma réponse est juste, mais refusée',
      unclear: 'Ce n’est pas clair',
      display: 'Une coquille ou un défaut d’affichage',
      other: 'Autre chose',
    },
    comment: 'Précisions (facultatif)',
    anonymous: 'Ton signalement est anonyme\u00A0: n’y mets pas ton nom.',
    send: 'Envoyer',
    sent: 'Merci\u00A0! Ton signalement est envoyé.',
    offline: 'Pas de connexion. Ton message est gardé ici\u00A0: renvoie-le plus tard.',
    tooMany: 'Tu as envoyé beaucoup de signalements. Réessaie dans une heure.',
    failed: 'L’envoi a échoué. Ton message est gardé\u00A0: réessaie.',
    reviewedBy: (name: string) => `Relu par ${name}`,
  },
  en: {
    reportItem: 'Report a mistake',
    reportAnswer: 'Report this answer',
    question: 'What is wrong?',
    reasons: {
      maths: 'A maths mistake',
      refused: 'My answer is right, but was refused',
      unclear: 'It is not clear',
      display: 'A typo or a display fault',
      other: 'Something else',
    },
    comment: 'Details (optional)',
    anonymous: 'Your report is anonymous: leave your name out.',
    send: 'Send',
    sent: 'Thank you! Your report was sent.',
    offline: 'No connection. Your message is kept here: send it again later.',
    tooMany: 'You have sent many reports. Try again in an hour.',
    failed: 'Sending failed. Your message is kept: try again.',
    reviewedBy: (name) => `Reviewed by ${name}`,
  },
});
