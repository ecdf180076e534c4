import { defineStrings } from '../../i18n/strings';

export const shellStrings = defineStrings({
  fr: {
    tabs: { index: 'Accueil', review: 'Réviser', progress: 'Progrès', settings: 'Réglages' },
    notFound: 'Cette page n’existe pas',
    notFoundBody: 'Le lien est peut-être incomplet ou trop ancien.',
    goHome: 'Retour à l’accueil',
    notices: {
      saveFailed: 'Ton travail n’a pas pu être enregistré. Libère de la place, puis réessaie.',
      downloadFailed: 'Le téléchargement n’a pas abouti. Réessaie avec une meilleure connexion.',
      storageFull: 'Ton appareil est plein. Ta progression est intacte : libère de la place, puis réessaie.',
      writeRefused: 'Une modification n’a pas pu être synchronisée. Elle reste sur cet appareil.',
      backlogSynced: 'Ton travail est synchronisé.',
      sessionExpired: 'Ta session a expiré. Reconnecte-toi pour synchroniser ton travail.',
      accountDeleted: 'Ce compte a été supprimé.',
    },
  },
  en: {
    tabs: { index: 'Home', review: 'Review', progress: 'Progress', settings: 'Settings' },
    notFound: 'This page doesn’t exist',
    notFoundBody: 'The link may be incomplete or out of date.',
    goHome: 'Back to Home',
    notices: {
      saveFailed: 'Your work could not be saved. Free some space, then try again.',
      downloadFailed: 'The download didn’t finish. Try again on a better connection.',
      storageFull: 'Your device is full. Your progress is safe: free some space, then try again.',
      writeRefused: 'A change could not be synced. It stays on this device.',
      backlogSynced: 'Your work is synced.',
      sessionExpired: 'Your session has expired. Sign in again to sync your work.',
      accountDeleted: 'This account has been deleted.',
    },
  },
});
