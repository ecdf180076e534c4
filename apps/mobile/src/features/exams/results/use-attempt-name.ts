import { BLUEPRINTS } from '@cahier/core/exams/blueprints';
import type { ExamAttempt } from '@cahier/core/study/records';
import { formatDay } from '../../../i18n/format';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { coachStrings } from '../../coach/strings';
import { examStrings } from '../strings';

/** An attempt may come from a later version of the app, with a blueprint that this one does not know. */
export function useAttemptName({ blueprintId, day }: ExamAttempt): { name: string; date: string } {
  const { papers } = useStrings(examStrings);
  const { exams } = useStrings(coachStrings);
  const blueprint = BLUEPRINTS.find(({ id }) => id === blueprintId);
  return { name: blueprint ? papers[blueprint.id] : exams, date: formatDay(day, useLanguage(), { dateStyle: 'long' }) };
}
