import { fold } from '@cahier/core/text/fold';
import { defineStrings, useStrings } from '../../i18n/strings';

const slotStrings = defineStrings({
  fr: {
    probabilites: 'Probabilités',
    espace: 'Géométrie dans l’espace',
    fonction: 'Fonctions',
    suite: 'Suites',
    analyse: 'Analyse',
    'geometrie-probabilites': 'Géométrie ou probabilités',
  },
  en: {
    probabilites: 'Probability',
    espace: 'Solid geometry',
    fonction: 'Functions',
    suite: 'Sequences',
    analyse: 'Calculus',
    'geometrie-probabilites': 'Geometry or probability',
  },
});

/** Returns a function from an exam slot's id to its display name. An unknown id is shown as it is. */
export function useSlotName(): (slot: string) => string {
  const names: Record<string, string> = useStrings(slotStrings);
  return (slot) => names[fold(slot)] ?? slot;
}
