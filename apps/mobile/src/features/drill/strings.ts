import { countFr, defineStrings } from '../../i18n/strings';

export const drillStrings = defineStrings({
  fr: {
    another: 'Un autre',
    achieved: (count: number) => countFr(count, 'réussi'),
    faulty: 'Ce tirage n’a pas pu être préparé',
    faultyBody: 'Passe au suivant : cela ne compte pas comme une erreur.',
  },
  en: {
    another: 'Another one',
    achieved: (count) => `${count} right`,
    faulty: 'This draw could not be prepared',
    faultyBody: 'Go on to the next one. It does not count as a mistake.',
  },
});
