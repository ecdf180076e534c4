import { countEn, countFr, defineStrings } from '../../i18n/strings';

export const cardStrings = defineStrings({
  fr: {
    title: 'Réviser',
    left: (count: number) => countFr(count, 'carte restante', 'cartes restantes'),
    progress: 'Cartes vues',
    fresh: 'Nouvelle',
    secondLook: 'Deuxième passage',
    answer: 'Réponse',
    tapToFlip: 'Réponds dans ta tête, puis retourne la carte.',
    flip: 'Voir la réponse',
    ratings: { again: 'À revoir', hard: 'Difficile', good: 'Bien', easy: 'Facile' },
    days: (count: number) => countFr(count, 'jour'),
    keys: 'Espace pour retourner, 1 à 4 pour noter',
    allDone: 'Tout est fait pour aujourd’hui',
    nextDue: (count: number, days: number) =>
      `${countFr(count, 'carte revient', 'cartes reviennent')} ${days === 1 ? 'demain' : `dans ${days} jours`}.`,
    noCardsYet: 'Commence un chapitre\u00A0: ses cartes arriveront ici, dix par jour.',
    runThrough: 'Revoir toutes les cartes',
    runThroughChapter: 'Revoir tout un chapitre',
    finish: 'Terminer',
    unavailable: (count: number) =>
      `Il reste ${countFr(count, 'carte')} dans des chapitres qui ne sont pas sur cet appareil.`,
  },
  en: {
    title: 'Review',
    left: (count) => `${countEn(count, 'card')} left`,
    progress: 'Cards seen',
    fresh: 'New',
    secondLook: 'Second look',
    answer: 'Answer',
    tapToFlip: 'Answer in your head, then flip the card.',
    flip: 'Show the answer',
    ratings: { again: 'Again', hard: 'Hard', good: 'Good', easy: 'Easy' },
    days: (count) => countEn(count, 'day'),
    keys: 'Space to flip, 1 to 4 to rate',
    allDone: 'All done for today',
    nextDue: (count, days) =>
      `${countEn(count, 'card comes', 'cards come')} back ${days === 1 ? 'tomorrow' : `in ${days} days`}.`,
    noCardsYet: 'Start a chapter: its cards will come here, ten a day.',
    runThrough: 'Go through all the cards',
    runThroughChapter: 'Go through a whole chapter',
    finish: 'Finish',
    unavailable: (count) => `${countEn(count, 'card is', 'cards are')} left in chapters that aren’t on this device.`,
  },
});
