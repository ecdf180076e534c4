import { countEn, countFr, defineStrings } from '../../i18n/strings';

type Counts = { cards: number; tasks: number };

/** What Home shows of the coach. It is in the first load: the other screens keep their wording beside them. */
export const coachStrings = defineStrings({
  fr: {
    session: 'Ta séance du jour',
    contents: ({ cards, tasks }: Counts) =>
      [cards > 0 && countFr(cards, 'carte'), tasks > 0 && countFr(tasks, 'exercice')].filter(Boolean).join(' et '),
    open: { ready: 'Commencer', underWay: 'Reprendre' },
    done: 'Séance du jour terminée',
    doneBody: 'La prochaine t’attend demain.',
    setUp: 'Régler ma séance',
    setUpBody: 'Coche les chapitres vus en classe',
    planTest: 'J’ai un contrôle',
    test: (days: number, weekday: string) =>
      `Contrôle ${['aujourd’hui', 'demain'][days] ?? (days < 7 ? weekday : `dans ${days}\u00A0jours`)}`,
    readiness: 'Préparation',
    exams: 'Bac blanc',
    examStage: { writing: 'Reprendre l’épreuve', marking: 'Terminer la correction' },
    examOver: 'L’épreuve est derrière toi',
    examOverBody: 'Bravo pour cette année. Ton cahier reste ouvert.',
    nextGrade: 'À la rentrée, passe en Terminale dans les réglages.',
  },
  en: {
    session: 'Today’s session',
    contents: ({ cards, tasks }) =>
      [cards > 0 && countEn(cards, 'card'), tasks > 0 && countEn(tasks, 'exercise')].filter(Boolean).join(' and '),
    open: { ready: 'Start', underWay: 'Resume' },
    done: 'Today’s session is done',
    doneBody: 'The next one will be ready tomorrow.',
    setUp: 'Set up my session',
    setUpBody: 'Tick the chapters seen in class',
    planTest: 'I have a test',
    test: (days, weekday) =>
      `Test ${['today', 'tomorrow'][days] ?? (days < 7 ? `on ${weekday}` : `in ${days}\u00A0days`)}`,
    readiness: 'Readiness',
    exams: 'Mock exam',
    examStage: { writing: 'Go back to your paper', marking: 'Finish marking' },
    examOver: 'The exam is behind you',
    examOverBody: 'Well done for this year. Your chapters stay open.',
    nextGrade: 'When term starts, switch to Terminale in Settings.',
  },
});
