import { type Day, daysBetween } from '@cahier/core/study/days';
import { formatDay } from '../../../i18n/format';
import type { Language } from '../../../i18n/strings';
import { coachStrings } from '../strings';

/** "Contrôle vendredi", as said on `today`. */
export function nameTest(testDay: Day, today: Day, language: Language): string {
  return coachStrings[language].test(daysBetween(today, testDay), formatDay(testDay, language, { weekday: 'long' }));
}
