import { defineStrings } from '../i18n/strings';

export const uiStrings = defineStrings({
  fr: {
    appName: 'Cahier de maths',
    back: 'Retour',
    close: 'Fermer',
    cancel: 'Annuler',
    retry: 'Réessayer',
    loading: 'Chargement',
    errorTitle: 'Ça n’a pas marché',
    errorBody: 'Ton travail est intact. Réessaie dans un instant.',
    offlineTitle: 'Pas de connexion',
    offlineBody: 'Reconnecte-toi, puis réessaie.',
  },
  en: {
    appName: 'Cahier de maths',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    loading: 'Loading',
    errorTitle: 'That didn’t work',
    errorBody: 'Your work is safe. Try again in a moment.',
    offlineTitle: 'No connection',
    offlineBody: 'Get back online, then try again.',
  },
});
