// Each table maps a route to a text that shows once its screen has loaded.

/** For a Terminale guest who has read one lesson. */
export const STUDY_SCREENS = {
  '/': 'Probabilités et statistiques',
  '/grade': 'Tu es en quelle classe',
  '/search?q=urne': 'Tirer une boule',
  '/chapter/t-demo': 'Équiprobabilité',
  '/chapter/t-demo?tab=sheet': 'Ce qu’il faut savoir faire',
  '/chapter/t-demo?tab=exercises': 'S’entraîner sans fin',
  '/chapter/t-demo?tab=quiz': '2 questions',
  '/chapter/t-demo?tab=cards': '1 carte à voir',
  '/chapter/t-demo?tab=videos': 'Les probabilités en vidéo',
  '/read/t-demo-cours': 'Passer au contraire',
  '/exercise/t-demo-ex': 'Une urne contient',
  '/drill/t-demo': 'On donne',
  '/quiz/t-offert': 'Quelle est la solution',
  '/cards/t-demo': 'Voir la réponse',
  '/video/t-demo-video': 'Lancer la vidéo',
  '/review': 'Voir la réponse',
  '/progress': '1 jour de suite',
  '/settings': 'Affichage',
  '/downloads': 'Télécharger toute mon année',
  '/about': 'relecture d’un professeur',
};

export const OTHER_GUEST_SCREENS = {
  '/skills': 'Calculer une probabilité',
  '/sign-up': 'Adresse e-mail',
  '/paywall': 'Mensuel',
  '/exercise/t-demo-ex-premium': 'Ce contenu fait partie de Premium',
  '/privacy': 'Confidentialité',
  '/terms': 'Conditions d’utilisation',
  '/unknown-route': 'Cette page n’existe pas',
};
