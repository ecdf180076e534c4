import { GRADE_NAMES } from '@cahier/core/content/grades';
import { defineStrings } from '../../i18n/strings';

const grades = {
  first: GRADE_NAMES.first,
  secondSpec: `${GRADE_NAMES.secondSpec} spécialité`,
  finalSpec: `${GRADE_NAMES.finalSpec} spécialité`,
};

export const onboardingStrings = defineStrings({
  fr: {
    headline: 'Les maths du lycée,\nligne après ligne.',
    pitch: 'Tout le cours de la Seconde au bac, et des exercices qui vérifient ton calcul. Même sans réseau.',
    sample: 'Une page de cahier : une équation résolue, dont chaque ligne est cochée.',
    startAsGuest: 'Commencer sans compte',
    signUp: 'Créer un compte',
    signIn: 'Me connecter',
    guestNote: 'Sans compte, ta progression reste sur cet appareil.',
    gradeQuestion: 'Tu es en quelle classe\u00A0?',
    gradeNote: 'Tu pourras en changer dans les réglages, sans rien perdre.',
    grades,
    gradeTopics: {
      first: 'Fonctions, vecteurs, statistiques',
      secondSpec: 'Suites, dérivation, épreuve anticipée',
      finalSpec: 'Limites, intégrales, sujets de bac',
    },
  },
  en: {
    headline: 'Lycée maths,\none line at a time.',
    pitch: 'The whole course from Seconde to the bac, with exercises that check your working. Even offline.',
    sample: 'A page of an exercise book: a solved equation, with each line ticked.',
    startAsGuest: 'Continue as a guest',
    signUp: 'Create an account',
    signIn: 'Sign in',
    guestNote: 'Without an account, your progress stays on this device.',
    gradeQuestion: 'Which grade are you in?',
    gradeNote: 'You can change it in Settings without losing anything.',
    grades,
    gradeTopics: { first: 'First year', secondSpec: 'Second-year specialty', finalSpec: 'Final-year specialty' },
  },
});
